/** Returns the value in `json`, or undefined if it is malformed or does not match `schema`. */
export function parseRecord(schema, json) {
  try {
    return schema.parse(JSON.parse(json));
  } catch {
    return undefined;
  }
}
