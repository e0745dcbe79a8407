/** Returns a Map from each key to its entries, in order of first occurrence. */
export function groupBy(entries, getKey) {
  const groups = new Map();
  for (const entry of entries) {
    const key = getKey(entry);
    if (groups.has(key)) groups.get(key).push(entry);
    else groups.set(key, [entry]);
  }
  return groups;
}

export function splitIntoChunks(sequence, chunkSize) {
  return listIndexes(Math.ceil(sequence.length / chunkSize)).map((index) =>
    sequence.slice(index * chunkSize, (index + 1) * chunkSize),
  );
}

export function listIndexes(count) {
  return Array.from({ length: count }, (_, index) => index);
}

export function removeDuplicates(values) {
  return [...new Set(values)];
}
