const INPUT_LOCATIONS = ['params', 'query', 'body', 'form'];

function listNestedEntries(container, parentPath = []) {
  return Object.entries(container).flatMap(([key, value]) => {
    const path = [...parentPath, key];
    return [{ path, value }, ...(typeof value === 'object' ? listNestedEntries(value, path) : [])];
  });
}

/** Lists the inputs of `row`, nested ones included. `name` is dotted, as in an error response. */
export function listFields(row) {
  return INPUT_LOCATIONS.flatMap(location =>
    listNestedEntries(row[location] ?? {}).map(({ path, value }) => ({
      row,
      location,
      name: path.join('.'),
      value,
    })),
  );
}

/** Lists each field of each route once. */
export function listDistinctFields(rows) {
  const entries = rows
    .flatMap(listFields)
    .map(field => [`${field.row.route} ${field.name}`, field]);
  return [...new Map(entries).values()];
}

/** Returns a copy of the field's row in which the field has `value`. */
export function replaceField({ row, location, name }, value) {
  const copy = structuredClone(row);
  const path = name.split('.');
  const parent = path.slice(0, -1).reduce((container, key) => container[key], copy[location]);
  parent[path.at(-1)] = value;
  return copy;
}
