import type { Services } from '../../src/services/services';
import { browserFileTransfer } from './browserFileTransfer';
import { clipboardTextSharer } from './clipboardTextSharer';
import { localStorageTokenStore } from './localStorageTokenStore';

/** Stand-ins for the device modules that do not exist in a browser. */
export const browserServices = {
  tokenStore: localStorageTokenStore,
  textSharer: clipboardTextSharer,
  fileTransfer: browserFileTransfer,
} satisfies Partial<Services>;
