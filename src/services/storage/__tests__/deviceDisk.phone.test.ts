import AsyncStorage from '@react-native-async-storage/async-storage';
import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import * as v from 'valibot';
import { storage } from '..';

test('on iOS alone, a small record is made too long for the manifest that all keys share', async () => {
  const source = 'node_modules/@react-native-async-storage/async-storage/ios/RNCAsyncStorage.mm';
  const [, threshold] = /RCTInlineValueThreshold = (\d+)/.exec(readFileSync(source, 'utf8'));
  const format = { schema: v.string() };
  storage.write('small', format, 'Zoë');
  await storage.settled();

  const { length } = await AsyncStorage.getItem('tallyhop/small');
  expect(length > Number(threshold)).toBe(Platform.OS === 'ios');
  expect((await storage.read('small', format)).value).toBe('Zoë');
});
