import { setIsAudioActiveAsync } from 'expo-audio';
import { getAvailableVoicesAsync, speak } from 'expo-speech';
import { Platform } from 'react-native';

import { createDeviceSpeech } from './speech';

const mockCalls: string[] = [];

jest.mock('expo-audio', () => ({
  setAudioModeAsync: async (mode: object) => mockCalls.push(`setMode ${JSON.stringify(mode)}`),
  setIsAudioActiveAsync: jest.fn(async (isActive) => mockCalls.push(`setActive ${isActive}`)),
  createAudioPlayer: () => ({
    loop: false,
    play() {
      mockCalls.push(`play loop=${this.loop}`);
    },
    pause: () => mockCalls.push('pause'),
  }),
}));

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: jest.fn(),
  speak: jest.fn((text) => mockCalls.push(`speak ${text}`)),
  stop: async () => mockCalls.push('stop'),
}));

const SET_MODE = 'setMode {"playsInSilentMode":true,"interruptionMode":"duckOthers"}';

function createUtterance(text: string) {
  return { text, voice: { identifier: 'tessa', language: 'en-ZA' }, rate: 1.2 };
}

beforeEach(() => {
  mockCalls.length = 0;
  jest.replaceProperty(Platform, 'OS', 'ios');
});

it.each([
  [
    'ios',
    [
      'stop',
      SET_MODE,
      'setActive true',
      'speak one',
      'stop',
      'speak two',
      'stop',
      'setActive false',
    ],
  ],
  [
    'android',
    [
      'stop',
      SET_MODE,
      'setActive true',
      'play loop=true',
      'speak one',
      'stop',
      'speak two',
      'stop',
      'pause',
      'setActive false',
    ],
  ],
] as const)('ducks other audio once for a whole reading on %s', async (platform, expectedCalls) => {
  jest.replaceProperty(Platform, 'OS', platform);
  const speech = createDeviceSpeech();

  void speech.speakUtterance(createUtterance('one'));
  void speech.speakUtterance(createUtterance('two'));
  await speech.endReading();

  expect(mockCalls).toEqual(expectedCalls);
});

it('activates the audio session again for a reading that starts while one is ending', async () => {
  const speech = createDeviceSpeech();
  void speech.speakUtterance(createUtterance('one'));

  void speech.endReading();
  void speech.speakUtterance(createUtterance('two'));
  await jest.runAllTimersAsync();

  expect(jest.mocked(setIsAudioActiveAsync).mock.calls).toEqual([[true], [false], [true]]);
});

it('retries a deactivation that iOS rejects', async () => {
  const speech = createDeviceSpeech();
  void speech.speakUtterance(createUtterance('one'));
  await jest.runAllTimersAsync();
  jest.mocked(setIsAudioActiveAsync).mockRejectedValueOnce(new Error('Session is busy'));

  await Promise.all([speech.endReading(), jest.runAllTimersAsync()]);

  expect(mockCalls.at(-1)).toBe('setActive false');
});

it('passes the bare language code, the voice, the rate and the application audio session', async () => {
  void createDeviceSpeech().speakUtterance(createUtterance('one'));
  await jest.runAllTimersAsync();

  expect(jest.mocked(speak).mock.lastCall?.[1]).toMatchObject({
    language: 'en',
    voice: 'tessa',
    rate: 1.2,
    useApplicationAudioSession: true,
  });
});

it.each([
  ['onDone', 'done'],
  ['onStopped', 'stopped'],
  ['onError', 'failed'],
] as const)('resolves %s as %s', async (callbackName, expectedOutcome) => {
  jest
    .mocked(speak)
    .mockImplementationOnce((_text, options) => (options?.[callbackName] as () => void)());

  await expect(createDeviceSpeech().speakUtterance(createUtterance('one'))).resolves.toBe(
    expectedOutcome,
  );
});

it('resolves as failed when the audio session cannot be activated', async () => {
  jest.mocked(setIsAudioActiveAsync).mockRejectedValueOnce(new Error('A call is in progress'));

  await expect(createDeviceSpeech().speakUtterance(createUtterance('one'))).resolves.toBe('failed');
});

it('lists no voices when the engine rejects', async () => {
  jest.mocked(getAvailableVoicesAsync).mockRejectedValueOnce(new Error('No engine'));

  await expect(createDeviceSpeech().listVoices()).resolves.toEqual([]);
});
