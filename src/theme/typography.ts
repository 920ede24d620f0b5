import type { TextStyle } from 'react-native';

import type { Language } from '../domain/types';

export const fontAssets = {
  'Inter-Medium': require('../../assets/fonts/Inter-Medium.ttf'),
  'Inter-Bold': require('../../assets/fonts/Inter-Bold.ttf'),
  'Inter-ExtraBoldItalic': require('../../assets/fonts/Inter-ExtraBoldItalic.ttf'),
};

const medium = { fontFamily: 'Inter-Medium' } as const;
const bold = { fontFamily: 'Inter-Bold' } as const;
const heavy = { fontFamily: 'Inter-ExtraBoldItalic' } as const;

export const typography = {
  step: { ...bold, fontSize: 34, lineHeight: 44, letterSpacing: -0.6 },
  title: { ...heavy, fontSize: 30, lineHeight: 36, letterSpacing: -1 },
  subtitle: { ...heavy, fontSize: 26, lineHeight: 31, letterSpacing: -0.8 },
  heading: { ...heavy, fontSize: 20, lineHeight: 25, letterSpacing: -0.5 },
  section: { ...heavy, fontSize: 17, lineHeight: 22, letterSpacing: -0.3 },
  input: { ...medium, fontSize: 16, lineHeight: 22 },
  label: { ...bold, fontSize: 16, lineHeight: 21 },
  body: { ...medium, fontSize: 15, lineHeight: 21 },
  bodyBold: { ...bold, fontSize: 15, lineHeight: 21 },
  caption: { ...medium, fontSize: 13, lineHeight: 18 },
  captionBold: { ...bold, fontSize: 13, lineHeight: 18 },
  eyebrow: {
    ...bold,
    fontSize: 12,
    lineHeight: 16,
    letterSpacing: 1.2,
    textTransform: 'uppercase',
  },
  badge: { ...heavy, fontSize: 11, lineHeight: 14, letterSpacing: 0.3, textTransform: 'uppercase' },
  tiny: { ...bold, fontSize: 11, lineHeight: 14 },
} as const satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof typography;

const RIGHT_TO_LEFT_LANGUAGES: Language[] = ['ar', 'fa', 'he', 'ur'];

/** Inter covers Latin, Greek and Cyrillic. */
const SYSTEM_FONT_LANGUAGES: Language[] = [
  ...RIGHT_TO_LEFT_LANGUAGES,
  ...(['am', 'bn', 'gu', 'hi', 'ja', 'ko', 'ta', 'te', 'th', 'zh-Hans', 'zh-Hant'] as const),
];

export function getTextDirection(language: Language): 'ltr' | 'rtl' {
  return RIGHT_TO_LEFT_LANGUAGES.includes(language) ? 'rtl' : 'ltr';
}

export function getTextStyle(variant: TextVariant, language: Language): TextStyle {
  const style = typography[variant];
  if (!SYSTEM_FONT_LANGUAGES.includes(language)) return style;
  return {
    fontSize: style.fontSize,
    fontWeight: style.fontFamily === medium.fontFamily ? '500' : '700',
    // These scripts stack marks above and below the line.
    lineHeight: Math.round(style.fontSize * 1.5),
    ...(getTextDirection(language) === 'rtl' && { writingDirection: 'rtl', textAlign: 'right' }),
  };
}

/** Like the system's own text styles, large text grows less than body text. */
export function getMaxFontScale(variant: TextVariant): number {
  return typography[variant].fontSize >= typography.heading.fontSize ? 1.5 : 2;
}
