import type { FoodKind } from './types';

/**
 * English names that get an aisle and a picture without being catalogue foods: varieties, general
 * head nouns, and compounds whose head noun misleads.
 */
export const RELATED_NAMES: (FoodKind & { names: string })[] = [
  {
    category: 'produce',
    names: `artichoke, berry, blackberry, cranberry, custard apple, fruit, granadilla, litchi,
      nectarine, parsnip, prickly pear, rhubarb, sprout, squash, veg, vegetable,
      veggie, cauliflower rice, water chestnut`,
  },
  {
    category: 'produce',
    illustration: 'herb',
    names: 'chive, curry leaf, herb, lemongrass, lime leaf, marjoram, sage, tarragon',
  },
  { category: 'produce', illustration: 'leafy-green', names: 'cress, greens, watercress' },
  { category: 'produce', illustration: 'bell-pepper', names: 'orange pepper, yellow pepper' },
  {
    category: 'produce',
    illustration: 'chilli',
    names: 'habanero, hot pepper, jalapeno, jalapeño, jalapeno pepper, jalapeño pepper',
  },
  { category: 'produce', illustration: 'peas', names: 'mangetout, snap pea, snow pea' },
  { category: 'produce', illustration: 'orange', names: 'clementine, satsuma' },
  { category: 'produce', illustration: 'chestnut', names: 'chestnut' },
  {
    category: 'meat_fish',
    illustration: 'meat',
    names: `brisket, burger, chop, droëwors, gammon, meatball, pancetta, pastrami, patty,
      pepperoni, prosciutto, rump, sirloin, veal, venison`,
  },
  {
    category: 'meat_fish',
    illustration: 'fish',
    names: `bass, bream, catfish, haddock, halibut, herring, kingklip, kipper, plaice, sole,
      mullet, snapper, swordfish, tilapia, trout, yellowtail, fish cake, fish egg`,
  },
  { category: 'meat_fish', illustration: 'shrimp', names: 'seafood' },
  {
    category: 'meat_fish',
    illustration: 'basket',
    names: 'clam, crayfish, lobster, octopus, oyster, scallop, sea cucumber',
  },
  {
    category: 'dairy',
    illustration: 'cheese',
    names: 'brie, camembert, edam, emmental, gruyère, halloumi, mascarpone, pecorino',
  },
  { category: 'dairy', names: 'crème fraîche, creme fraiche, kefir' },
  { category: 'dairy', illustration: 'butter', names: 'ghee' },
  { category: 'dairy', illustration: 'egg', names: 'egg white, yolk' },
  { category: 'bakery', illustration: 'flatbread', names: 'flatbread' },
  { category: 'bakery', illustration: 'bread', names: 'ciabatta, sourdough, toast' },
  {
    category: 'bakery',
    names: 'bagel, cake, dough, muffin, pastry, pie, scone, sausage roll',
  },
  {
    category: 'pantry',
    names: `broth, cracker, crisp, dressing, essence, extract, gelatine, gravy, jelly, marmalade,
      mix, nut, paste, puree, purée, relish, salsa, sauce, seed, spread, stock, vinaigrette,
      apple butter, cashew butter, cocoa butter, hazelnut butter, nut butter, seed butter,
      salad cream, jelly bean, custard powder, milk powder, soup powder, rice cake, rose water`,
  },
  {
    category: 'pantry',
    illustration: 'pasta',
    names: 'fettuccine, fusilli, lasagna, lasagne, linguine, penne, ravioli, tagliatelle',
  },
  { category: 'pantry', illustration: 'grain', names: 'bran, bulgur, millet, polenta, wheat' },
  {
    category: 'pantry',
    illustration: 'porridge',
    names: 'corn flakes, cornflakes, granola, porridge',
  },
  {
    category: 'pantry',
    illustration: 'chocolate',
    names: 'chocolate chip, chocolate egg, Easter egg, cocoa bean',
  },
  {
    category: 'pantry',
    illustration: 'coconut',
    names: 'coconut cream, coconut water, desiccated coconut',
  },
  { category: 'pantry', illustration: 'coffee', names: 'coffee bean' },
  { category: 'pantry', illustration: 'lemon', names: 'lemon juice' },
  { category: 'pantry', illustration: 'lime', names: 'lime juice' },
  { category: 'frozen', names: 'ice, spring roll' },
  {
    category: 'spices',
    names: `allspice, anise, masala, peppercorn, powder, saffron, seasoning, spice, coriander seed,
      cumin seed, fennel seed, mustard seed, vanilla bean`,
  },
  {
    category: 'other',
    illustration: 'stew',
    names: 'bobotie, bolognese, bredie, casserole, curry, potjie, stew, chilli con carne',
  },
];
