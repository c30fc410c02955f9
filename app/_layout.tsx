export { CrashPage as ErrorBoundary } from '@/ui/root/FaultPages';
export { RootLayout as default } from '@/ui/root/RootLayout';
