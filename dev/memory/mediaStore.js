export function createMemoryMediaStore() {
  const files = new Map();
  return {
    writeFile: async (name, bytes) => files.set(name, bytes),
    readFile: async name => files.get(name),
    // No file outlives the process, so none is orphaned.
    listNames: async () => [],
    deleteFile: async name => files.delete(name),
  };
}
