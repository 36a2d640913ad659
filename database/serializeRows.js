/** Returns the JSON for `json_each` in which `value ->> n` is field number n of one of `records`. */
export const serializeRows = (records, fields) =>
  JSON.stringify(records.map((record) => fields.map((field) => record[field])));
