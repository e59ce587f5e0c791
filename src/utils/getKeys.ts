/** `Object.keys` typed for the catalogs, which have no keys beyond their declared ones. */
export function getKeys<Key extends string>(record: Partial<Record<Key, unknown>>): Key[] {
  return Object.keys(record) as Key[];
}
