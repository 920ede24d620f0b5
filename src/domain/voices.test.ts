import type { Language } from './types';
import { selectVoice } from './voices';

function createVoice(language: string, identifier = language) {
  return { identifier, language };
}

it.each<[Language, string]>([
  ['zu', 'zu-ZA'],
  ['af', 'af_ZA'],
  ['nb', 'no-NO'],
  ['he', 'iw-IL'],
  ['fil', 'tl-PH'],
  ['zh-Hans', 'cmn-CN'],
  ['zh-Hant', 'zh-TW'],
])('matches %s with a %s voice', (language, tag) => {
  expect(selectVoice([createVoice('en-US'), createVoice(tag)], language, 'US')?.language).toBe(tag);
});

it.each<[Language, string]>([
  ['fi', 'fil-PH'],
  ['zu', 'en-ZA'],
  ['zh-Hans', 'zh-HK'],
])('does not match %s with a %s voice', (language, tag) => {
  expect(selectVoice([createVoice(tag)], language, 'ZA')).toBeUndefined();
});

it('prefers the voice of the country', () => {
  expect(selectVoice([createVoice('en-US'), createVoice('en-ZA')], 'en', 'ZA')?.language).toBe(
    'en-ZA',
  );
});

it.each(['com.apple.speech.synthesis.voice.Bubbles', 'en-us-x-tpf-network'])(
  'ranks %s below an ordinary voice',
  (identifier) => {
    const voices = [createVoice('en-US', identifier), createVoice('en-GB', 'ordinary')];

    expect(selectVoice(voices, 'en', 'US')?.identifier).toBe('ordinary');
  },
);
