import { openURL } from 'expo-linking';

import { showSnackbar } from '../../ui';

export function openLink(url: string): void {
  openURL(url).catch(() => showSnackbar({ message: 'Couldn’t open this link.', tone: 'error' }));
}
