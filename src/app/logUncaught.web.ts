import { logError } from '@/services/errors';

export function logUncaughtErrors(): void {
  addEventListener('error', ({ error, message }) => logError('uncaught', error ?? message));
  addEventListener('unhandledrejection', ({ reason }) => logError('uncaught', reason));
}
