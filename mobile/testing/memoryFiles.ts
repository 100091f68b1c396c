/** Stands in for the phone's file system. */
export function memoryFiles() {
  const values = new Map();
  return {
    has: async (id, size) => !!values.get(id)?.[size],
    write: async (id, size, bytes) => void values.set(id, { ...values.get(id), [size]: bytes }),
    read: async (id, size) => values.get(id)[size],
    uriOf: async (id, size) => `file:///${id}.${size}`,
    uploadPartOf: async (id) => new Blob([values.get(id).full]),
    listIds: async () => [...values.keys()],
    remove: async (id) => void values.delete(id),
    removeAll: async () => values.clear(),
  };
}
