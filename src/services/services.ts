import type { AxiosAdapter } from 'axios';
import { createContext, use } from 'react';

import type { Authorizer } from './authorizer';
import type { Billing } from './billing';
import type { CrashReporter } from './crashReporter';
import type { FilePicker, FileTransfer } from './files';
import type { NetworkMonitor } from './networkMonitor';
import type { PushService } from './pushService';
import type { RealtimeTransport } from './realtimeTransport';
import type { TextSharer } from './textSharer';
import type { TokenStore } from './tokenStore';

/** Everything outside the app's own code. An entry point passes its set to `createApp`. */
export interface Services {
  /** The API's base address, without a trailing slash. */
  apiUrl: string;
  httpAdapter: AxiosAdapter;
  realtimeTransport: RealtimeTransport;
  networkMonitor: NetworkMonitor;
  pushService: PushService;
  tokenStore: TokenStore;
  crashReporter: CrashReporter;
  authorizer: Authorizer;
  billing: Billing;
  textSharer: TextSharer;
  filePicker: FilePicker;
  fileTransfer: FileTransfer;
}

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
