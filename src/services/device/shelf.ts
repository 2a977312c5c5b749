import AsyncStorage from '@react-native-async-storage/async-storage';
import { deviceClock } from '../clock';
import { createShelf } from '../storage';

export const shelf = createShelf(AsyncStorage, deviceClock);
