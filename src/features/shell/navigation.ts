import { router } from 'expo-router';

/** Returns to the previous screen, or to Projects when a link opened this one directly. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
