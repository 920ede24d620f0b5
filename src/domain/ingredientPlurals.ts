import pluralize from 'pluralize';

import type { Language } from './types';

/** A singular ending, then each replacement that can make the word plural. */
type SuffixRule = [ending: RegExp, ...replacements: string[]];

/** Spellings that `pluralize` lacks: "mangos", "avocadoes", "chillies", "salmons". */
const ENGLISH_RULES: SuffixRule[] = [
  [/([a-z][a-rt-zé])$/, '$1s'],
  [/([a-z][io])$/, '$1es'],
];

const SUFFIX_RULES: Partial<Record<Language, SuffixRule[]>> = {
  af: [
    [/([^aeo])$/, '$1e'], // ui, uie
    [/([aiou])$/, "$1's"], // mango, mango's
    [/([aeou])\1([^aeiou])$/, '$1$2e'], // boon, bone
    [/([^aeiou][aeiou])([klmnprst])$/, '$1$2$2e'], // vis, visse
    [/(?:([aeou])\1)?f$/, '$1we'], // druif, druiwe
    [/uid$/, 'uie'], // kruid, kruie
    [/([fgs])$/, '$1te'], // vrug, vrugte
  ],
  de: [
    [/(e|el|er)$/, '$1n'], // Zwiebel, Zwiebeln
    [/([^aeiou])$/, '$1e', '$1en'], // Pilz, Pilze
    [/([aiu]s)$/, '$1se'], // Kürbis, Kürbisse
    [/a(u?[^aeiou]+)$/, 'ä$1e', 'ä$1er'], // Saft, Säfte
    [/o([^aeiou]+)$/, 'ö$1e', 'ö$1er'], // Korn, Körner
    [/u([^aeiou]+)$/, 'ü$1e', 'ü$1er'], // Nuss, Nüsse
    [/a([^aeiou]+e[ln])$/, 'ä$1'], // Apfel, Äpfel
    [/(ei|rind)$/, '$1er'], // Ei, Eier
    [/zza$/, 'zzen'], // Pizza, Pizzen
  ],
  es: [
    [/([djlnryíú])$/, '$1es'], // frijol, frijoles
    [/z$/, 'ces'], // nuez, nueces
    [/án$/, 'anes'], // mazapán, mazapanes
    [/é([ns])$/, 'e$1es'], // inglés, ingleses
    [/ín$/, 'ines'], // calabacín, calabacines
    [/ón$/, 'ones'], // limón, limones
    [/ún$/, 'unes'], // atún, atunes
  ],
  fr: [
    [/(au|eu|ou)$/, '$1x'], // chou, choux
    [/al$/, 'aux'], // bocal, bocaux
  ],
  it: [
    [/([^cg])a$/, '$1e'], // carota, carote
    [/([cg])a$/, '$1he'], // pesca, pesche
    [/([cg])ia$/, '$1e'], // arancia, arance
    [/(?:i?o|e)$/, 'i'], // limone, limoni
    [/([cg])o$/, '$1hi'], // fungo, funghi
    [/^uovo$/, 'uova'],
    [/^ala$/, 'ali'],
  ],
  nl: [
    [/([^aeo])$/, '$1en', '$1jes', '$1tjes'], // ui, uien
    [/e$/, 'en'], // linze, linzen
    [/([aiouy])$/, "$1's"], // paprika, paprika's
    [/([aeou])\1([^aeiou])$/, '$1$2en'], // boon, bonen
    [/([^aeiou][aeiou])([bgklmnprst])$/, '$1$2$2en'], // bes, bessen
    [/(?:([aeou])\1)?s$/, '$1zen'], // abrikoos, abrikozen
    [/(?:([aeou])\1)?f$/, '$1ven'], // druif, druiven
    [/(ei|blad)$/, '$1eren'], // ei, eieren
  ],
  pt: [
    [/([áãêó])$/, '$1s'], // maçã, maçãs
    [/([rz])$/, '$1es'], // noz, nozes
    [/ão$/, 'ões', 'ães'], // limão, limões
    [/m$/, 'ns'], // amendoim, amendoins
    [/([au])l$/, '$1is'], // cereal, cereais
    [/el$/, 'éis'], // pastel, pastéis
    [/il$/, 'is'], // pernil, pernis
    [/ol$/, 'óis'], // caracol, caracóis
    [/ás$/, 'ases'], // ananás, ananases
    [/ês$/, 'eses'], // francês, franceses
  ],
};

/**
 * Returns the possible plurals of a lowercase `word`, in English and in `language`. Some are not
 * words; they are harmless, because no name contains them.
 */
export function getPluralForms(word: string, language: Language): string[] {
  const suffixedForms = [...ENGLISH_RULES, ...(SUFFIX_RULES[language] ?? [])]
    .filter(([ending]) => ending.test(word))
    .flatMap(([ending, ...replacements]) =>
      replacements.map((replacement) => word.replace(ending, replacement)),
    );
  return [pluralize(word), ...suffixedForms];
}
