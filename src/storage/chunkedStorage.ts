import type { ScopedStorage, StorageEntry } from './userStorage';

// Android cannot read a value above 2 MB, and a UTF-16 code unit takes up to 3 bytes in UTF-8.
const CHUNK_LENGTH = 500_000;
const HIGH_SURROGATE = /[\uD800-\uDBFF]/;

function splitText(text: string): string[] {
  const chunks: string[] = [];
  let start = 0;
  while (start < text.length) {
    let end = start + CHUNK_LENGTH;
    // Half of a surrogate pair would not survive the conversion to UTF-8.
    if (HIGH_SURROGATE.test(text.charAt(end - 1))) end += 1;
    chunks.push(text.slice(start, end));
    start = end;
  }
  return chunks;
}

/** Stores text of any length as chunks under the keys `<index>/<key>`. */
export class ChunkedStorage {
  private readonly chunkKeysByKey = new Map<string, string[]>();

  constructor(private readonly storage: ScopedStorage) {}

  /** Call once, before any write, so that `remove` knows the existing chunks. */
  async readAll(): Promise<Map<string, string>> {
    const entries = await this.storage.readEntries();
    entries.sort(([first], [second]) => parseInt(first, 10) - parseInt(second, 10));
    const textByKey = new Map<string, string>();
    for (const [chunkKey, chunk] of entries) {
      const key = chunkKey.slice(chunkKey.indexOf('/') + 1);
      textByKey.set(key, (textByKey.get(key) ?? '') + chunk);
      this.chunkKeysByKey.set(key, [...(this.chunkKeysByKey.get(key) ?? []), chunkKey]);
    }
    return textByKey;
  }

  async write(key: string, text: string): Promise<void> {
    const entries = splitText(text).map((chunk, index): StorageEntry => [`${index}/${key}`, chunk]);
    const chunkKeys = entries.map(([chunkKey]) => chunkKey);
    const surplusKeys = this.chunkKeysByKey.get(key)?.slice(entries.length) ?? [];
    this.chunkKeysByKey.set(key, [...chunkKeys, ...surplusKeys]);
    await this.storage.writeEntries(entries);
    if (surplusKeys.length > 0) await this.storage.removeKeys(surplusKeys);
    this.chunkKeysByKey.set(key, chunkKeys);
  }

  async remove(key: string): Promise<void> {
    const chunkKeys = this.chunkKeysByKey.get(key);
    if (!chunkKeys) return;
    await this.storage.removeKeys(chunkKeys);
    this.chunkKeysByKey.delete(key);
  }
}
