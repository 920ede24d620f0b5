import type { Language } from './types';

export interface Voice {
  identifier: string;
  /** A tag such as `en-ZA` or `en_ZA`. */
  language: string;
}

/** The tags that speech engines use for a language, where these differ from its own. */
const VOICE_TAG_PATTERNS: Partial<Record<Language, RegExp>> = {
  fil: /^(fil|tl)\b/,
  he: /^(he|iw)\b/,
  id: /^(id|in)\b/,
  nb: /^(nb|no)\b/,
  // Mandarin voices read both scripts. The Hong Kong voice speaks Cantonese.
  'zh-Hans': /^(zh|cmn)\b(?!.*HK)/,
  'zh-Hant': /^(zh|cmn)\b/,
};

/** iOS lists novelty voices among the rest, and Android lists voices that need a connection. */
const LAST_RESORT_IDENTIFIER = /^com\.apple\.(speech\.synthesis|eloquence)\.|-network$/;

function getSubtags(voice: Voice): string[] {
  return voice.language.split(/[-_]/);
}

export function getLanguageCode(voice: Voice): string | undefined {
  return getSubtags(voice)[0];
}

function speaksLanguage(voice: Voice, language: Language): boolean {
  const pattern = VOICE_TAG_PATTERNS[language];
  return pattern ? pattern.test(getSubtags(voice).join('-')) : getLanguageCode(voice) === language;
}

/** Prefers an ordinary offline voice, then one with the accent of `country`. */
export function selectVoice(
  voices: Voice[],
  language: Language,
  country: string,
): Voice | undefined {
  const matchingVoices = voices.filter((voice) => speaksLanguage(voice, language));
  const preferredVoices = matchingVoices.filter(
    ({ identifier }) => !LAST_RESORT_IDENTIFIER.test(identifier),
  );
  return (
    preferredVoices.find((voice) => getSubtags(voice).includes(country)) ??
    preferredVoices[0] ??
    matchingVoices[0]
  );
}
