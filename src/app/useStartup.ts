import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { logAs } from '@/services/errors';
import { players } from '@/services/players';
import { storage, whenClosing, whenOpenedElsewhere } from '@/services/storage';
import { followCalmMotion, loadFonts } from '@/ui';
import { loadDevice } from './loadDevice';

type Startup = 'loading' | 'ready' | 'openElsewhere';

// Kept outside React, so that starting again after a crash does not read over unsaved changes.
const useStage = create<Startup>(() => 'loading');
let starting: Promise<void> | null = null;

async function load(): Promise<void> {
  whenClosing(storage.hurry);
  whenOpenedElsewhere(() => {
    storage.halt();
    useStage.setState('openElsewhere');
  });
  // Without its fonts the app is whole, in the device's own type.
  await Promise.all([loadDevice(), loadFonts().catch(logAs('loading fonts')), followCalmMotion()]);
  AppState.addEventListener('change', (state) => state === 'active' && players.ageRemoved());
  useStage.setState((stage) => (stage === 'loading' ? 'ready' : stage));
}

/** Loads the fonts and the stored state side by side, while React gets ready to draw. */
export function beginStartup(): Promise<void> {
  if (!starting) {
    starting = load();
    starting.catch(() => (starting = null));
  }
  return starting;
}

/** Throws if storage can't be read at all. */
export function useStartup(): Startup {
  const [storageError, setStorageError] = useState<unknown>();
  const stage = useStage();
  useEffect(() => void beginStartup().catch(setStorageError), []);

  if (storageError) throw storageError;
  return stage;
}
