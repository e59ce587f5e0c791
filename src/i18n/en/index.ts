import { catalog } from "./catalog";
import { common } from "./common";
import { connection } from "./connection";
import { create } from "./create";
import { errors } from "./errors";
import { generation } from "./generation";
import { mask } from "./mask";
import { options } from "./options";
import { photo } from "./photo";
import { recents } from "./recents";
import { result } from "./result";

export const english = {
  catalog,
  common,
  connection,
  create,
  errors,
  generation,
  mask,
  options,
  photo,
  recents,
  result,
};
