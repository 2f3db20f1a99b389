/** Splits `values` into consecutive arrays of at most `size` values. */
export function splitIntoChunks(values, size) {
  return Array.from({length: Math.ceil(values.length / size)}, (_, index) =>
    values.slice(index * size, (index + 1) * size),
  );
}
