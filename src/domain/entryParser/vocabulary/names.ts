import type { Vocabulary } from '../matchers';

/** Names, or their first words, that start like a quantity. */
export const QUANTITY_LIKE_NAMES: Vocabulary = {
  en: `7 up, seven up, 5 alive, 100 plus, 80/20, 85/15, 90/10, 93/7, 1000 island, 3 musketeers, three musketeers, 2 in 1,
    3 in 1, 3 bean, three bean, 4 bean, four bean, 5 bean, five bean, 15 bean, three cheese,
    four cheese, 3 cheese pizza, 4 cheese pizza, 100s and 1000s, half and half, half & half,
    half fat, half cream, quarter pounder, quarter pounders, a little gem, a 1 sauce, bar one,
    bottle gourd, cube steak, cube steaks, cup a soup, cup noodles, cup cakes, cup mushrooms,
    glass noodles, gram flour, pak choi, pak choy, pot noodle, pot noodles, pot pie, pot roast,
    pot stickers, pound cake, st. louis, stem ginger, strip steak, strip steaks`,
  es: 'tres leches, cuatro quesos',
  fr: `quatre épices, quatre quarts, quatre-quarts, 4 épices, 5 baies, demi glace,
    cube de bouillon, cubes de bouillon, gousse de vanille, gousses de vanille`,
  it: 'quattro formaggi, fette biscottate',
  ja: '片栗粉, 三つ葉, 本みりん, 八丁味噌',
  th: 'หัวหอม, หัวไชเท้า, ลูกชิ้น',
  vi: 'củ cải, củ dền, trái cây',
  'zh-Hans': '包子, 包菜, 三杯鸡, 三杯雞, 13香',
};

/** A number before one of these describes the food: "2 minute noodles", "70% chocolate". */
export const NUMBERED_ATTRIBUTES: Vocabulary = {
  symbols: '%, ٪, °, ", ”',
  en: 'percent, per cent, min, minute, day, month, year, grain, seasons, seed bread, spice',
  af: 'minuut, persent',
  de: 'minuten, korn, prozent',
};

/** A quantity after one of these is part of the name: "1 chicken cut into 8 pieces". */
export const NAME_CONTINUATIONS: Vocabulary = {
  en: 'of, in, into, for, from, or, with',
  de: 'für, mit, oder, von',
  es: 'con, de',
};

/** Nouns that make one name with the food before them, even if it is plural: "beans soup". */
export const PRODUCT_NOUNS: Vocabulary = {
  en: 'chutney, flour, jam, juice, noodles, oil, pizza, salad, soup, syrup',
};

/** Foods that name the flavour of another, as in "honey mustard chicken". */
export const FLAVOURINGS: Vocabulary = {
  en: `basil, butter, chilli, chocolate, cinnamon, coconut, garlic, ginger, honey, lemon, lime, mint,
    mustard, orange, pepper, rosemary, thyme, vanilla`,
};

/** The words on both sides of a conjunction that is inside one name. */
export const CONJOINED_NAMES: Vocabulary = {
  en: `mac cheese, macaroni cheese, half half, fish chips, bangers mash, samp beans, pork beans,
    salt vinegar, fruit nut, cookies cream, hundreds thousands, 100s 1000s, steak kidney, steak ale,
    lemon herb, garlic herb, sage onion, cream chive, cream chives, bread butter pudding,
    bread butter pickles, cheese onion chips, cheese onion crisps, cream onion chips,
    tomato onion mix, tomato onion relish, tomato basil sauce, tomato basil soup,
    chicken mushroom pie, chicken leek pie, leek potato soup, pea ham soup, spinach feta pie,
    salt pepper squid, soy linseed, lea perrins, ben jerry, m m, m ms`,
  af: 'macaroni kaas, sout asyn, stampmielies bone',
  id: 'dan noodles',
  it: 'cacio pepe, aglio olio',
  pt: 'água sal',
};

/** Adjectives that share a noun across a conjunction: "red and green peppers". */
export const ADJECTIVES: Vocabulary = {
  en: 'black, brown, dark, green, hot, mild, pink, red, sour, spicy, sweet, white, yellow',
  af: 'soet, rooi, groen, geel',
  de: 'rote, grüne, gelbe, süß',
};

/** Words that describe the previous food when nothing else follows a comma: "onion, chopped". */
export const DESCRIPTIONS: Vocabulary = {
  en: `beaten, boiled, boneless, canned, chilled, chopped, coarsely, cooked, cored, crushed, cubed,
    deseeded, diced, divided, drained, dried, finely, fresh, freshly, frozen, grated, ground, halved,
    large, lightly, mashed, medium, melted, minced, open, opened, optional, peeled, pitted,
    quartered, raw, rinsed, ripe, roasted, roughly, seeded, shredded, sifted, skinless, sliced,
    small, softened, thawed, thinly, tinned, toasted, trimmed, unopened, washed, bone in, skin on, for frying,
    for garnish, for serving, to serve, to taste, at room temperature`,
};
