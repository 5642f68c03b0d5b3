/** Object.keys with typed keys, for a record that has no keys beyond its type. */
export function listKeys<Key extends string>(
  record: Record<Key, unknown>,
): Key[] {
  return Object.keys(record) as Key[];
}
