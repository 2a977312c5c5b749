import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';
import { keyValueDisk } from './keyValueDisk';

// On iOS, values of up to 1,024 characters share one file with the list of all keys, and writing any
// of them rewrites it whole. Spaces after a record's JSON give it a file of its own.
const LEAST_LENGTH = Platform.OS === 'ios' ? 1025 : 0;

export const deviceDisk = keyValueDisk({
  ...AsyncStorage,
  setItem: (key, text) => AsyncStorage.setItem(key, text.padEnd(LEAST_LENGTH)),
});
