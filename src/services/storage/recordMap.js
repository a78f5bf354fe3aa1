const PAGE_SIZE = 256;

/** Returns `contents` with `edits`. It shares `slots`, which only grows, and each unedited page. */
function editContents(contents, edits) {
  const { slots } = contents;
  const pages = [...contents.pages];
  let { size } = contents;
  for (const [id, record] of edits) {
    if (!slots.has(id)) {
      slots.set(id, slots.size);
    }
    const slot = slots.get(id);
    const pageIndex = Math.floor(slot / PAGE_SIZE);
    while (pages.length <= pageIndex) {
      pages.push([]);
    }
    if (pages[pageIndex] === contents.pages[pageIndex]) {
      pages[pageIndex] = [...pages[pageIndex]];
    }
    const page = pages[pageIndex];
    size += Boolean(record) - Boolean(page[slot % PAGE_SIZE]);
    page[slot % PAGE_SIZE] = record ?? undefined;
  }
  return { slots, pages, size };
}

/** An entity's records by id: an immutable Map whose versions share their unchanged pages. */
export class RecordMap {
  /**
   * `readContents()` returns `{ slots, pages, size }`. While they are loading, it throws a
   * promise, and `findOpenPart()` may return a loaded RecordMap with every open record.
   */
  constructor(readContents, findOpenPart) {
    this.readContents = readContents;
    this.findOpenPart = findOpenPart;
  }

  static from(records = []) {
    const empty = { slots: new Map(), pages: [], size: 0 };
    return new RecordMap(() => empty).withRecords(records);
  }

  /** Returns a version with `edits`, a list of `[id, record]` in which a null record is a removal. */
  withEdits(edits) {
    const contents = editContents(this.readContents(), edits);
    return new RecordMap(() => contents);
  }

  withRecords(records) {
    return this.withEdits(records.map(record => [record.id, record]));
  }

  /** A version with at least the open records, which does not wait for the closed ones. */
  get openPart() {
    return this.findOpenPart?.() ?? this;
  }

  /** Arrays of records, with gaps. */
  get pages() {
    return this.readContents().pages;
  }

  /** Does not wait for the contents, since only an entity with many records loads late. */
  get hasRecords() {
    return Boolean(this.findOpenPart) || this.size > 0;
  }

  get size() {
    return this.readContents().size;
  }

  get(id) {
    const record = this.findOpenPart?.()?.get(id);
    if (record || !id) {
      return record;
    }
    const { slots, pages } = this.readContents();
    const slot = slots.get(id);
    return slot === undefined
      ? undefined
      : pages[Math.floor(slot / PAGE_SIZE)]?.[slot % PAGE_SIZE];
  }

  has(id) {
    return this.get(id) !== undefined;
  }

  values() {
    const contents = this.readContents();
    contents.records ??= [].concat(...contents.pages).filter(Boolean);
    return contents.records.values();
  }

  /** Lists the records that match, without copying the others. */
  filter(isMatch) {
    const matches = [];
    for (const page of this.pages) {
      for (const record of page) {
        if (record && isMatch(record)) {
          matches.push(record);
        }
      }
    }
    return matches;
  }

  keys() {
    return Array.from(this.values(), ({ id }) => id).values();
  }

  entries() {
    return Array.from(this.values(), record => [record.id, record]).values();
  }

  forEach(visit) {
    for (const record of this.values()) {
      visit(record, record.id, this);
    }
  }

  [Symbol.iterator]() {
    return this.entries();
  }
}

/** Whether `thrown` comes from reading a RecordMap that is still loading. React suspends on it. */
export const isPendingRead = thrown => typeof thrown?.then === 'function';
