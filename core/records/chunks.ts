export function chunksOf<T>(items: T[], size: number): T[][] {
  return Array.from({ length: Math.ceil(items.length / size) }, (_, index) =>
    items.slice(index * size, (index + 1) * size),
  );
}

/** Each weighs at most `limit`, unless it is one item that weighs more. */
export function chunksWithin<T>(items: T[], limit: number, weightOf: (item: T) => number): T[][] {
  const chunks: T[][] = [];
  let room = 0;
  for (const item of items) {
    const weight = weightOf(item);
    if (!chunks.length || weight > room) {
      chunks.push([]);
      room = limit;
    }
    chunks.at(-1)?.push(item);
    room -= weight;
  }
  return chunks;
}
