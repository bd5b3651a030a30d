import type { Schemas } from '../api/types';

export interface RealtimeOptions {
  url: string;
  token: string;
  onConnect(): void;
  /** The connection dropped, or an attempt failed. The transport keeps trying. */
  onDisconnect(): void;
  /** The server refused or closed the connection, as it does for an ended session. */
  onRefusal(): void;
  onProjectChange(change: Schemas['ProjectChange']): void;
  onUserChange(change: Schemas['UserChange']): void;
}

interface RealtimeConnection {
  /** Skips the remaining backoff delay. Does nothing while connected. */
  reconnect(): void;
  close(): void;
}

export interface RealtimeTransport {
  connect(options: RealtimeOptions): RealtimeConnection;
}
