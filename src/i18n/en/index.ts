import { catalog } from "./catalog";
import { common } from "./common";
import { connection } from "./connection";
import { create } from "./create";
import { errors } from "./errors";
import { generation } from "./generation";
import { mask } from "./mask";
import { options } from "./options";
import { passkeys } from "./passkeys";
import { paywall } from "./paywall";
import { photo } from "./photo";
import { recents } from "./recents";
import { result } from "./result";
import { settings } from "./settings";
import { signIn } from "./signIn";

export const english = {
  catalog,
  common,
  connection,
  create,
  errors,
  generation,
  mask,
  options,
  passkeys,
  paywall,
  photo,
  recents,
  result,
  settings,
  signIn,
};
