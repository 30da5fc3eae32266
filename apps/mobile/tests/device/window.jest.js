import { AppState, Dimensions, Platform } from 'react-native';
import { keepAwake } from '@/device/keep-awake';
import { holdPhonesUpright } from '@/device/orientation';
import { appWindow } from '../fakes/phone-window';

jest.mock('expo-keep-awake', () => require('../fakes/phone-window'));
jest.mock('expo-screen-orientation', () => require('../fakes/phone-window'));

test('a show that is swiped away and opened again stays awake and upright', () => {
  const watchers = new Set();
  jest.spyOn(Dimensions, 'get').mockReturnValue({ width: 400, height: 900 });
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, watcher) => {
    watchers.add(watcher);
    return { remove: () => watchers.delete(watcher) };
  });
  holdPhonesUpright();
  const letSleep = keepAwake();

  appWindow.close();
  letSleep();
  appWindow.open();
  for (const watcher of watchers) watcher('active');
  const letSleepAgain = keepAwake();

  expect(appWindow.present()).toEqual({
    staysAwake: true,
    orientation: Platform.OS === 'android' ? 'upright' : undefined,
  });
  letSleepAgain();
  expect(appWindow.present().staysAwake).toBe(false);
});
