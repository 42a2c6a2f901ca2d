export { RootErrorBoundary as ErrorBoundary } from '@/navigation/RootErrorBoundary';
export { RootLayout as default } from '@/screens/RootLayout';

// A screen opened by a link gets the tabs under it.
export const unstable_settings = { anchor: '(tabs)' };
