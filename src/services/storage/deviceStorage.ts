import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceClock } from '../clock';
import { createShelf } from './shelf';

export const shelf = createShelf(AsyncStorage, deviceClock);
