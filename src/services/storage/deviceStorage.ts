import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceClock } from '../clock';
import { createRecordStore } from './recordStore';

export const storage = createRecordStore(AsyncStorage, deviceClock);
