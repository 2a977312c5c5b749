import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { useStore } from 'zustand';
import { storage } from '@/services/storage';
import { startSync } from '@/services/sync';
import { StandingProblem, TapShield, ToastHost } from '@/ui';
import { CrashGuard } from './CrashGuard';
import { AppNavigator } from './navigation/AppNavigator';
import { PondNotice } from './PondNotice';
import { keepForOffline } from './release';
import { SlowStart } from './SlowStart';
import { hideSplash } from './splash';
import { t } from './strings';
import { useStartup } from './useStartup';

const FIRST_PAINT_MS = 100;
let started = false;

/** Starts what the first screen can do without. */
function afterFirstScreen(): void {
  if (started) return;
  started = true;
  void hideSplash();
  setTimeout(() => {
    startSync();
    keepForOffline();
  }, FIRST_PAINT_MS);
}

function Screens(): ReactNode {
  const startup = useStartup();
  const notSaving = useStore(storage.failing);

  if (startup === 'loading') return <SlowStart />;
  if (startup === 'openElsewhere') {
    return <PondNotice mood="asleep" title={t('elsewhere')} detail={t('elsewhereDetail')} />;
  }
  return (
    <StandingProblem text={notSaving ? t('notSaving') : null}>
      <AppNavigator onReady={afterFirstScreen} />
      <TapShield />
      <ToastHost />
    </StandingProblem>
  );
}

export function Tallyhop({ children }: { children?: ReactNode }): ReactNode {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <StatusBar style="dark" />
      <CrashGuard>
        <Screens />
      </CrashGuard>
      {children}
    </SafeAreaProvider>
  );
}
