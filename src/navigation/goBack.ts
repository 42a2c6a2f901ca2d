import { router } from 'expo-router';

/** A screen opened by a link may have no history, and then leaves to the Garden. */
export function goBack(): void {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}
