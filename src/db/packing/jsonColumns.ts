// A list of like objects as JSON that names each field once, which halves a run's points and turns.

type Fields = Record<string, unknown>;
/** Each field's values in order. A field that holds objects is a table in its turn. */
interface Table {
  [field: string]: Table | unknown[];
}

function isFields(value: unknown): value is Fields {
  return typeof value === 'object' && value !== null && !Array.isArray(value);
}

/** Values that are not all objects with the same fields stay a list. */
function toTable(values: unknown[]): Table | unknown[] {
  const names = isFields(values[0]) ? Object.keys(values[0]) : [];
  const isAlike = (value: unknown): value is Fields =>
    isFields(value) && Object.keys(value).length === names.length && names.every((name) => value[name] !== undefined);
  if (names.length === 0 || !values.every(isAlike)) return values;
  return Object.fromEntries(names.map((name) => [name, toTable(values.map((value) => value[name]))]));
}

function fromTable(table: Table | unknown[]): unknown[] {
  if (Array.isArray(table)) return table;
  const objects: Fields[] = [];
  for (const [name, column] of Object.entries(table)) {
    fromTable(column).forEach((value, index) => ((objects[index] ??= {})[name] = value));
  }
  return objects;
}

export function toJsonColumns(objects: unknown[]): string {
  return JSON.stringify(toTable(objects));
}

/** Also reads a plain JSON list, as 1.0.0 stored. */
export function fromJsonColumns(json: string): unknown[] {
  return fromTable(JSON.parse(json) as Table | unknown[]);
}
