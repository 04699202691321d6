import { randomUUID } from 'node:crypto';
import { Platform } from 'react-native';

import { createFakeNotifier } from '../../dev/fakes/createFakeNotifier';
import { FakeDateTimePicker } from '../../dev/fakes/FakeDateTimePicker';

function createAsyncMock(result) {
  return jest.fn(async () => result);
}

/** The device services as fakes. The clock reads Jest's fake time. */
export function createTestServices({ connection, permission, promptAnswer }) {
  return {
    openDatabase: createAsyncMock(connection),
    createId: randomUUID,
    clock: {
      getNow: () => new Date(),
      getTimeZone: jest.fn(() => 'America/New_York'),
      uses24HourClock: jest.fn(() => false),
    },
    notifier: createFakeNotifier({ permission, promptAnswer }),
    soundPlayer: { playCompletionSound: createAsyncMock() },
    haptics: { playSuccess: createAsyncMock(), playSelection: createAsyncMock() },
    files: {
      shareTextFile: createAsyncMock(),
      sharePdf: createAsyncMock(),
      pickFile: createAsyncMock(null),
      deleteCachedFiles: createAsyncMock(),
    },
    DateTimePicker: FakeDateTimePicker,
    system: {
      appVersion: '1.0.0',
      openSettings: createAsyncMock(),
      openAlarmSettings: Platform.OS === 'android' ? createAsyncMock() : null,
      reloadApp: createAsyncMock(),
      hideSplashScreen: createAsyncMock(),
    },
  };
}
