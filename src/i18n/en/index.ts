import { catalog } from "./catalog";
import { common } from "./common";
import { create } from "./create";
import { errors } from "./errors";
import { options } from "./options";

export const english = {
  catalog,
  common,
  create,
  errors,
  options,
};
