import { logError } from '@/services/errors';

export function logUncaughtErrors(): void {
  const handle = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    logError('uncaught', error);
    handle(error, isFatal);
  });
}
