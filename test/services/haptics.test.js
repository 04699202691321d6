import { notificationAsync, selectionAsync } from 'expo-haptics';
import { haptics } from '../../src/services/haptics';

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
  selectionAsync: jest.fn(async () => {}),
}));

beforeEach(() => jest.clearAllMocks());

test('plays the success feedback', async () => {
  await haptics.playSuccess();

  expect(notificationAsync).toHaveBeenCalledWith('success');
});

test('plays the selection feedback', async () => {
  await haptics.playSelection();

  expect(selectionAsync).toHaveBeenCalledTimes(1);
});

test('resolves when the success feedback fails', async () => {
  notificationAsync.mockRejectedValueOnce(new Error('Haptics unavailable'));

  await expect(haptics.playSuccess()).resolves.toBeUndefined();
});

test('resolves when the selection feedback fails', async () => {
  selectionAsync.mockRejectedValueOnce(new Error('Haptics unavailable'));

  await expect(haptics.playSelection()).resolves.toBeUndefined();
});
