import { createAudioPlayer, setAudioModeAsync } from 'expo-audio';
import { createSoundPlayer } from '../../src/services/soundPlayer';

jest.mock('expo-audio', () => ({ createAudioPlayer: jest.fn(), setAudioModeAsync: jest.fn() }));

const CLIP_DURATION = 0.75;

let playbackStartPositions;

function createMockAudioPlayer() {
  let position = 0;
  return {
    async seekTo(seconds) {
      await Promise.resolve();
      position = seconds;
    },
    play() {
      playbackStartPositions.push(position);
      position = CLIP_DURATION;
    },
  };
}

function throwLoadError() {
  throw new Error('Asset could not be loaded');
}

beforeEach(() => {
  playbackStartPositions = [];
  createAudioPlayer.mockReset().mockImplementation(createMockAudioPlayer);
  setAudioModeAsync.mockReset();
});

test('respects silent mode and mixes with other audio', async () => {
  await createSoundPlayer().playCompletionSound();

  expect(setAudioModeAsync).toHaveBeenCalledWith({
    playsInSilentMode: false,
    interruptionMode: 'mixWithOthers',
  });
});

test('plays from the start on every call', async () => {
  const soundPlayer = createSoundPlayer();

  await soundPlayer.playCompletionSound();
  await soundPlayer.playCompletionSound();

  expect(playbackStartPositions).toEqual([0, 0]);
});

test('creates one audio player for overlapping calls', async () => {
  const soundPlayer = createSoundPlayer();

  await Promise.all([soundPlayer.playCompletionSound(), soundPlayer.playCompletionSound()]);

  expect(createAudioPlayer).toHaveBeenCalledTimes(1);
});

test('skips the sound when the audio mode cannot be set', async () => {
  setAudioModeAsync.mockRejectedValueOnce(new Error('Audio session unavailable'));

  await createSoundPlayer().playCompletionSound();

  expect(playbackStartPositions).toEqual([]);
});

test('plays on the next call after a load failure', async () => {
  createAudioPlayer.mockImplementationOnce(throwLoadError);
  const soundPlayer = createSoundPlayer();

  await soundPlayer.playCompletionSound();
  await soundPlayer.playCompletionSound();

  expect(playbackStartPositions).toEqual([0]);
});
