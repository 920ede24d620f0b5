import { isSameIngredient } from './ingredientName';

const PLURAL_PAIRS = {
  en: `lemon/Lemons, cookie/cookies, tomato/tomatoes, mango/mangos, cherry/cherries,
    chilli/chillies, bay leaf/bay leaves, quiche/quiches, chicken foot/chicken feet`,
  af: `ui/uie, eier/eiers, peer/pere, vis/visse, olyf/olywe, vrug/vrugte, kiwi/kiwi’s, kruid/kruie`,
  de: `Ei/Eier, Apfel/Äpfel, Haselnuss/Haselnüsse, Birne/Birnen, Brot/Brote, Kürbis/Kürbisse,
    Salatblatt/Salatblätter, Senfkorn/Senfkörner, rote Zwiebel/rote Zwiebeln`,
  es: `huevo/huevos, melón/melones, nuez/nueces, col/coles, calabacín/calabacines,
    pimiento rojo/pimientos rojos`,
  fr: `poireau/poireaux, œuf/oeufs, bocal/bocaux, chou-fleur/choux-fleurs,
    blanc de poulet/blancs de poulet`,
  it: `mela/mele, pesca/pesche, pesce/pesci, fico/fichi, salsiccia/salsicce, finocchio/finocchi,
    uovo/uova, peperone giallo/peperoni gialli`,
  nl: `ui/uien, ei/eieren, banaan/bananen, druif/druiven, framboos/frambozen, sjalot/sjalotten,
    kiwi/kiwi's, worst/worstjes`,
  pt: `ovo/ovos, pão/pães, melão/melões, maçã/maçãs, noz/nozes, pudim/pudins, pastel/pastéis,
    cereal/cereais`,
};

const pluralCases = Object.entries(PLURAL_PAIRS).flatMap(([language, pairs]) =>
  pairs.split(/,\s+/).map((pair) => [language, ...pair.split('/')]),
);

describe('isSameIngredient', () => {
  it.each(pluralCases)('%s: matches "%s" and its plural "%s"', (language, singular, plural) => {
    expect(isSameIngredient(singular, plural, language)).toBe(true);
  });

  it('matches a plural to its singular', () => {
    expect(isSameIngredient('cookies', 'cookie', 'en')).toBe(true);
  });

  it('applies English plurals in every language', () => {
    expect(isSameIngredient('tomato', 'tomatoes', 'zu')).toBe(true);
  });

  it('does not apply the suffixes of another language', () => {
    expect(isSameIngredient('lima', 'lime', 'es')).toBe(false);
  });

  it.each([
    ['de', 'Äpfel', 'äpfel'],
    ['de', 'Äpfel', 'A\u0308pfel'],
    ['de', 'Weißkohl', 'WEISSKOHL'],
    ['en', 'self-raising flour', ' Self  raising\u00A0flour'],
    ['en', 'goat’s cheese', "goat's cheese"],
    ['ja', 'ﾄﾏﾄ', 'トマト'],
    ['tr', 'Ispanak', 'ıspanak'],
    ['fa', 'سیب\u200Cزمینی', 'سيب زميني'],
  ])('%s: matches the spellings "%s" and "%s"', (language, firstName, secondName) => {
    expect(isSameIngredient(firstName, secondName, language)).toBe(true);
  });

  it.each([
    ['en', 'pepper', 'peppers'],
    ['en', 'egg', 'eggplant'],
    ['en', 'butter', 'peanut butter'],
    ['en', 'pea', 'pear'],
    ['de', 'Ei', 'Eis'],
    ['de', 'Kraut', 'Kräuter'],
    ['it', 'pesca', 'pesce'],
    ['it', 'pesche', 'pesci'],
    ['pt', 'sal', 'salada'],
    ['fr', 'pâté', 'pâtes'],
    ['fr', 'pâte', 'pâtes'],
    ['es', 'pimienta', 'pimiento'],
    ['nl', 'brood', 'broodjes'],
    ['vi', 'bò', 'bơ'],
  ])('%s: keeps "%s" and "%s" apart', (language, firstName, secondName) => {
    expect(isSameIngredient(firstName, secondName, language)).toBe(false);
  });

  it('inflects "pepper" inside a longer name', () => {
    expect(isSameIngredient('green pepper', 'green peppers', 'en')).toBe(true);
  });
});
