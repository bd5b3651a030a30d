import type { Schemas } from '../../src/api/types';
import type { AuthorizationGrant } from '../../src/services/authorizer';
import type { PickedFile } from '../../src/services/files';
import type { RealtimeOptions } from '../../src/services/realtimeTransport';
import type { Services } from '../../src/services/services';
import { InMemoryBilling } from './InMemoryBilling';
import type { FakeServer } from './FakeServer';
import { InMemoryPushService } from './InMemoryPushService';

const API_URL = 'https://api.planloom.test';

/** The in-memory device behind a component test's services. */
export class FakeDevice {
  storedToken: string | null = null;
  readonly billing = new InMemoryBilling();
  /** The outcome of an authorization. Null cancels it. */
  authorizationResult: AuthorizationGrant | Error | null = null;
  /** What the file picker returns. Null cancels it. */
  pickedFile: PickedFile | null = null;
  cachedFileNames: string[] = [];
  reportedErrors: Error[] = [];
  sharedFileNames: string[] = [];
  sharedTexts: string[] = [];
  /** The callbacks of the open socket. It reports nothing until a test calls one. */
  socket: RealtimeOptions | null = null;
  readonly push = new InMemoryPushService();
  private hasNetwork = true;
  private readonly networkListeners = new Set<(hasNetwork: boolean) => void>();

  constructor(private readonly server: FakeServer) {}

  setHasNetwork(hasNetwork: boolean): void {
    this.hasNetwork = hasNetwork;
    this.server.isReachable = hasNetwork;
    this.networkListeners.forEach((listener) => listener(hasNetwork));
  }

  emitProjectChange(change: Schemas['ProjectChange']): void {
    this.socket?.onProjectChange(change);
  }

  emitUserChange(change: Partial<Schemas['UserChange']>): void {
    this.socket?.onUserChange({ staleTopics: [], revokedProjectIds: [], ...change });
  }

  reset(): void {
    this.storedToken = null;
    this.billing.reset();
    this.authorizationResult = null;
    this.pickedFile = null;
    this.cachedFileNames = [];
    this.reportedErrors = [];
    this.sharedFileNames = [];
    this.sharedTexts = [];
    this.socket = null;
    this.push.reset();
    this.hasNetwork = true;
  }

  private transferFile(method: 'get' | 'post', url: string, headers: object, body?: unknown) {
    const [path = '', search] = url.slice(API_URL.length).split('?');
    const query = Object.fromEntries(new URLSearchParams(search));
    return this.server.handleRequest({ method, url: path, query, headers: { ...headers }, body });
  }

  createServices(): Services {
    return {
      apiUrl: API_URL,
      httpAdapter: this.server.httpAdapter,
      realtimeTransport: {
        connect: (options) => {
          this.socket = options;
          return { reconnect: () => undefined, close: () => void (this.socket = null) };
        },
      },
      networkMonitor: {
        subscribe: (listener) => {
          this.networkListeners.add(listener);
          listener(this.hasNetwork);
          return () => this.networkListeners.delete(listener);
        },
      },
      pushService: this.push,
      tokenStore: {
        readToken: async () => this.storedToken,
        writeToken: async (token) => void (this.storedToken = token),
        deleteToken: async () => void (this.storedToken = null),
      },
      crashReporter: { recordError: async (error) => void this.reportedErrors.push(error) },
      authorizer: {
        authorize: async () => {
          if (this.authorizationResult instanceof Error) throw this.authorizationResult;
          return this.authorizationResult;
        },
      },
      billing: this.billing,
      textSharer: { shareText: async (text) => void this.sharedTexts.push(text) },
      filePicker: { pickFile: async () => this.pickedFile },
      fileTransfer: {
        // An upload reaches its POST handler with the body `{ file, ...fields }`, half sent.
        upload: ({ url, headers, file, fields, signal, onProgress }) =>
          new Promise((resolve, reject) => {
            signal.addEventListener('abort', () => reject(new Error('The upload was aborted')));
            onProgress(0.5);
            this.transferFile('post', url, headers, { file, ...fields }).then(
              ({ status, body }) => resolve({ status, body: JSON.stringify(body) }),
              reject,
            );
          }),
        download: async ({ url, headers, fileName }) => {
          const { status } = await this.transferFile('get', url, headers);
          if (status >= 400) throw new Error(`The download failed with status ${status}`);
          this.cachedFileNames.push(fileName);
          return `file:///downloads/${fileName}`;
        },
        share: async ({ name }) => void this.sharedFileNames.push(name),
        deleteCachedFiles: () => void (this.cachedFileNames = []),
      },
    };
  }
}
