/** Stands in for the phone's file system. */
export function memoryFiles() {
  const held = new Map();
  return {
    has: async (id, size) => !!held.get(id)?.[size],
    write: async (id, size, bytes) => void held.set(id, { ...held.get(id), [size]: bytes }),
    read: async (id, size) => held.get(id)[size],
    uriOf: async (id, size) => `file:///${id}.${size}`,
    uploadPartOf: async (id) => new Blob([held.get(id).full]),
    listIds: async () => [...held.keys()],
    remove: async (id) => void held.delete(id),
    removeAll: async () => held.clear(),
  };
}
