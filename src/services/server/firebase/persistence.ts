import AsyncStorage from '@react-native-async-storage/async-storage';
import { getReactNativePersistence, type Persistence } from 'firebase/auth';

declare module 'firebase/auth' {
  function getReactNativePersistence(storage: typeof AsyncStorage): Persistence;
}

export const persistence: Persistence = getReactNativePersistence(AsyncStorage);
