import { getAdapter } from 'axios';

import { authSessionAuthorizer } from './authSessionAuthorizer';
import { deviceFileTransfer } from './deviceFileTransfer';
import { deviceNetworkMonitor } from './deviceNetworkMonitor';
import { documentFilePicker } from './documentFilePicker';
import { secureTokenStore } from './secureTokenStore';
import { socketIoTransport } from './socketIoTransport';
import { systemTextSharer } from './systemTextSharer';

/** The services that need no vendor account, shared by the production and dev entries. */
export const deviceServices = {
  httpAdapter: getAdapter('xhr'),
  realtimeTransport: socketIoTransport,
  networkMonitor: deviceNetworkMonitor,
  tokenStore: secureTokenStore,
  authorizer: authSessionAuthorizer,
  textSharer: systemTextSharer,
  filePicker: documentFilePicker,
  fileTransfer: deviceFileTransfer,
};
