export { RootErrorBoundary as ErrorBoundary } from '@/navigation/RootErrorBoundary';
export { RootNavigator as default } from '@/navigation/RootNavigator';

// A screen opened by a link gets the tabs under it.
export const unstable_settings = { anchor: '(tabs)' };
