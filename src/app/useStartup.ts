import { useFonts } from 'expo-font';
import { useEffect, useState } from 'react';
import { create } from 'zustand';
import { storage, whenClosing, whenOpenedElsewhere } from '@/services/storage';
import { fontFiles, iconFont } from '@/ui';
import { loadDevice } from './loadDevice';

type Startup = 'loading' | 'ready' | 'openElsewhere';

// Kept outside React, so that starting again after a crash does not read over unsaved changes.
const useStorage = create<Startup>(() => 'loading');

async function openStorage(): Promise<void> {
  if (useStorage.getState() !== 'loading') return;
  whenClosing(storage.hurry);
  whenOpenedElsewhere(() => {
    storage.halt();
    useStorage.setState('openElsewhere');
  });
  await loadDevice();
  useStorage.setState((stage) => (stage === 'loading' ? 'ready' : stage));
}

/** Loads the fonts and the stored state side by side. Throws if storage can't be read at all. */
export function useStartup(): Startup {
  const [fontsLoaded, fontError] = useFonts({ ...fontFiles, ...iconFont });
  const [storageError, setStorageError] = useState<unknown>();
  const storage = useStorage();
  useEffect(() => void openStorage().catch(setStorageError), []);

  if (storageError) throw storageError;
  return fontsLoaded || fontError ? storage : 'loading';
}
