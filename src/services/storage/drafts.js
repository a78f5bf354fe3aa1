/** Unsubmitted input by key, which survives a restart. Reads are synchronous after `load`. */
export function createDrafts(storage) {
  let drafts = new Map();
  return {
    async load() {
      drafts = await storage.readAll();
    },
    get: key => drafts.get(key),
    listKeys: () => [...drafts.keys()],
    listValues: () => [...drafts.values()],
    save(key, value) {
      drafts.set(key, value);
      return storage.write({ [key]: value });
    },
    remove(key) {
      drafts.delete(key);
      return storage.remove([key]);
    },
  };
}
