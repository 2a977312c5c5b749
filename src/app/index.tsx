import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { provideBackend, type BackendSetup } from '@/services/server';
import { logUncaughtErrors } from './logUncaught';
import { Tallyhop } from './Tallyhop';

/** Starts the app on a backend, or on none. `overlay` is drawn above it, for a sign-in that needs to be. */
export function launch(backend: BackendSetup | null, overlay?: ReactNode): void {
  logUncaughtErrors();
  void preventAutoHideAsync();
  provideBackend(backend);
  registerRootComponent(() => <Tallyhop>{overlay}</Tallyhop>);
}
