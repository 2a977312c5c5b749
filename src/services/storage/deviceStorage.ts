import { deviceClock } from '../clock';
import { deviceDisk } from './deviceDisk';
import { createRecordStore } from './recordStore';

export const storage = createRecordStore(deviceDisk, deviceClock);
