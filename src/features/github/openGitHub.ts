import { openURL } from 'expo-linking';

import { showSnackbar } from '../../ui';

export function openGitHub(url: string): void {
  openURL(url).catch(() => showSnackbar({ message: 'Couldn’t open GitHub.', tone: 'error' }));
}
