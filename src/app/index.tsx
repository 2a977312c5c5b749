import type { ReactNode } from 'react';
import { provideBackend, type BackendSetup } from '@/services/server';
import { logUncaughtErrors } from './logUncaught';
import { mount } from './mount';
import { holdSplash } from './splash';
import { Tallyhop } from './Tallyhop';
import { beginStartup } from './useStartup';

/** Starts the app on a backend, or on none. `overlay` is drawn above it, for a sign-in that needs to be. */
export function launch(backend: BackendSetup | null, overlay?: ReactNode): void {
  logUncaughtErrors();
  void holdSplash();
  provideBackend(backend);
  void beginStartup();
  mount(() => <Tallyhop>{overlay}</Tallyhop>);
}
