import type { Query, QueryCacheNotifyEvent, QueryClient } from '@tanstack/react-query';
import { z } from 'zod';

import { parseJson } from '../lib/parseJson';
import { ChunkedStorage } from '../storage/chunkedStorage';
import type { ScopedStorage } from '../storage/userStorage';

/** Raise this when a released app's cached responses no longer match the API types. */
const FORMAT_VERSION = 1;
const MIN_WRITE_DELAY_MS = 1000;
// A write serializes the whole query on the JavaScript thread, so a large one is written less often.
const REWRITTEN_LENGTH_PER_MS = 200;
// At most 24 MB in UTF-8, which leaves most of Android's database to the user stores.
const DEFAULT_MAX_TOTAL_LENGTH = 8_000_000;

const storedQuerySchema = z.object({
  version: z.literal(FORMAT_VERSION),
  queryKey: z.array(z.unknown()),
  dataUpdatedAt: z.number(),
  data: z.unknown(),
});

/** Saves each query's data separately, and evicts the least recently used beyond a total length. */
export class QueryPersister {
  private readonly storage: ChunkedStorage;
  /** The length of each stored query by its hash, least recently used first. */
  private readonly storedLengths = new Map<string, number>();
  /** The timer of each query that has changed since its last write, by its hash. */
  private readonly writeTimers = new Map<string, ReturnType<typeof setTimeout>>();
  private pendingWrite = Promise.resolve();
  private unsubscribe: (() => void) | undefined;

  constructor(
    private readonly queryClient: QueryClient,
    storage: ScopedStorage,
    private readonly maxTotalLength = DEFAULT_MAX_TOTAL_LENGTH,
  ) {
    this.storage = new ChunkedStorage(storage);
  }

  /** Restores the stored queries as stale data, then saves every change. */
  async start(): Promise<void> {
    const storedQueries = [];
    for (const [hash, text] of await this.storage.readAll()) {
      const stored = parseJson(text, storedQuerySchema);
      if (stored) storedQueries.push({ ...stored, hash, length: text.length });
      else await this.storage.remove(hash);
    }
    storedQueries.sort((first, second) => first.dataUpdatedAt - second.dataUpdatedAt);
    for (const { hash, length, queryKey, data, dataUpdatedAt } of storedQueries) {
      this.queryClient.setQueryData(queryKey, data, { updatedAt: dataUpdatedAt });
      this.findQuery(hash)?.invalidate();
      this.storedLengths.set(hash, length);
    }
    this.unsubscribe = this.queryClient.getQueryCache().subscribe((event) => {
      this.handleCacheEvent(event);
    });
  }

  /** Writes the changed queries now. */
  flush(): Promise<void> {
    for (const hash of this.writeTimers.keys()) this.enqueueWrite(hash);
    return this.pendingWrite;
  }

  /** Discards unwritten changes. Once this resolves, nothing more is written. */
  async stop(): Promise<void> {
    this.unsubscribe?.();
    for (const hash of this.writeTimers.keys()) this.cancelWrite(hash);
    await this.pendingWrite;
  }

  private findQuery(hash: string): Query | undefined {
    return this.queryClient.getQueryCache().get(hash);
  }

  private handleCacheEvent(event: QueryCacheNotifyEvent): void {
    const hash = event.query.queryHash;
    if (event.type === 'observerAdded' || event.type === 'observerRemoved') {
      const length = this.storedLengths.get(hash);
      if (length !== undefined) this.recordUse(hash, length);
    }
    const hasNewState =
      event.type === 'updated' && ['success', 'setState'].includes(event.action.type);
    if (hasNewState || event.type === 'removed') this.scheduleWrite(hash);
  }

  private scheduleWrite(hash: string): void {
    // Data that the user may no longer see is deleted after the minimum delay, whatever its length.
    const hasData = this.findQuery(hash)?.state.data !== undefined;
    if (hasData && this.writeTimers.has(hash)) return;
    const length = hasData ? (this.storedLengths.get(hash) ?? 0) : 0;
    const delayMs = Math.max(length / REWRITTEN_LENGTH_PER_MS, MIN_WRITE_DELAY_MS);
    this.cancelWrite(hash);
    this.writeTimers.set(
      hash,
      setTimeout(() => this.enqueueWrite(hash), delayMs),
    );
  }

  /** Returns whether a write was scheduled. */
  private cancelWrite(hash: string): boolean {
    clearTimeout(this.writeTimers.get(hash));
    return this.writeTimers.delete(hash);
  }

  private recordUse(hash: string, length: number): void {
    this.storedLengths.delete(hash);
    this.storedLengths.set(hash, length);
  }

  private enqueueWrite(hash: string): void {
    this.pendingWrite = this.pendingWrite
      .then(() => (this.cancelWrite(hash) ? this.writeQuery(hash) : undefined))
      // The data is still in memory and on the server, so a full disk only costs offline access.
      .catch((error: unknown) => console.warn(`Cannot persist the query ${hash}`, error));
  }

  private async writeQuery(hash: string): Promise<void> {
    const query = this.findQuery(hash);
    if (query?.state.data === undefined || query.meta?.persist === false) return this.remove(hash);

    const { data, dataUpdatedAt } = query.state;
    const { queryKey } = query;
    const text = JSON.stringify({ version: FORMAT_VERSION, queryKey, dataUpdatedAt, data });
    if (text.length > this.maxTotalLength) return this.remove(hash);

    this.recordUse(hash, text.length);
    await this.evictOverBudget(hash);
    await this.storage.write(hash, text);
  }

  private async evictOverBudget(retainedHash: string): Promise<void> {
    let totalLength = [...this.storedLengths.values()].reduce((sum, length) => sum + length, 0);
    if (totalLength <= this.maxTotalLength) return;

    // A query on a mounted screen is in use now, however long ago it was fetched.
    const isObserved = (hash: string) => Boolean(this.findQuery(hash)?.getObserversCount());
    const candidates = [...this.storedLengths]
      .filter(([hash]) => hash !== retainedHash)
      .sort(([first], [second]) => Number(isObserved(first)) - Number(isObserved(second)));
    for (const [hash, length] of candidates) {
      if (totalLength <= this.maxTotalLength) return;
      totalLength -= length;
      await this.remove(hash);
      const query = this.findQuery(hash);
      if (query && !isObserved(hash)) this.queryClient.getQueryCache().remove(query);
    }
  }

  private async remove(hash: string): Promise<void> {
    this.storedLengths.delete(hash);
    await this.storage.remove(hash);
  }
}
