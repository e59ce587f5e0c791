import { catalog } from "./catalog";
import { common } from "./common";
import { connection } from "./connection";
import { create } from "./create";
import { errors } from "./errors";
import { generation } from "./generation";
import { options } from "./options";

export const english = {
  catalog,
  common,
  connection,
  create,
  errors,
  generation,
  options,
};
