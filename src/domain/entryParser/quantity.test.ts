import { parseIngredientEntries } from '../ingredientEntry';

describe('quantities', () => {
  it.each([
    ['1,5 kg mince', 'mince', '1,5 kg'],
    ['2 x 400g tins tomatoes', 'tomatoes', '2 x 400g tins'],
    ['1 1/2 Cups of Flour', 'Flour', '1 1/2 Cups'],
    ['1½ lb. lamb', 'lamb', '1½ lb.'],
    ['.5 kg rice', 'rice', '.5 kg'],
    ['1 000 g flour', 'flour', '1 000 g'],
    ['3 to 4 thick slices ham', 'ham', '3 to 4 thick slices'],
    ['1 (14 oz) can beans', 'beans', '1 (14 oz) can'],
    ['200g/7oz butter', 'butter', '200g/7oz'],
    ['~200g cheese', 'cheese', '~200g'],
    ['6x eggs', 'eggs', '6x'],
    ['6eggs', 'eggs', '6'],
    ['(6) eggs', 'eggs', '6'],
    ['6 - eggs', 'eggs', '6'],
    ['2 large eggs', 'eggs', '2 large'],
    ['6-pack beer', 'beer', '6-pack'],
    ['2 ribs celery', 'celery', '2 ribs'],
  ])('reads the leading quantity of "%s"', (text, name, quantityText) => {
    expect(parseIngredientEntries(text)).toEqual([{ name, quantityText, isLeftover: false }]);
  });

  it.each([
    ['cream 0,25 l', 'cream', '0,25 l'],
    ['eggs x6', 'eggs', 'x6'],
    ['eggs (6)', 'eggs', '6'],
    ['eggs: 6', 'eggs', '6'],
    ['eggs – 6', 'eggs', '6'],
    ['eggs, 6', 'eggs', '6'],
    ['rice2kg', 'rice', '2kg'],
    ['rice about 2 cups', 'rice', 'about 2 cups'],
    ['cabbage (half)', 'cabbage', 'half'],
    ['garlic, 2 cloves', 'garlic', '2 cloves'],
    ['2 tins tomatoes 400g', 'tomatoes', '2 tins (400g)'],
  ])('reads the trailing quantity of "%s"', (text, name, quantityText) => {
    expect(parseIngredientEntries(text)).toEqual([{ name, quantityText, isLeftover: false }]);
  });

  it.each([
    ['a dozen eggs', 'eggs', 'a dozen'],
    ['half a dozen rolls', 'rolls', 'half a dozen'],
    ['half an onion', 'onion', 'half'],
    ['twenty-four eggs', 'eggs', 'twenty-four'],
    ['one and a half cups milk', 'milk', 'one and a half cups'],
    ['a couple of limes', 'limes', 'a couple'],
    ['a tray of 30 eggs', 'eggs', 'a tray of 30'],
    ['tin of beans', 'beans', 'tin'],
    ['large pinch salt', 'salt', 'large pinch'],
  ])('reads the spelled quantity of "%s"', (text, name, quantityText) => {
    expect(parseIngredientEntries(text)).toEqual([{ name, quantityText, isLeftover: false }]);
  });

  it.each([
    ['amaqanda ayi-6', 'amaqanda', 'ayi-6'],
    ['’n halwe kool', 'kool', '’n halwe'],
    ['1 Pck. Vanillezucker', 'Vanillezucker', '1 Pck.'],
    ['medio kilo de carne', 'carne', 'medio kilo'],
    ['2 gousses d’ail', 'ail', '2 gousses'],
    ['200 g di pasta', 'pasta', '200 g'],
    ['2 colheres de sopa de azeite', 'azeite', '2 colheres de sopa'],
    ['mchele kilo 2', 'mchele', 'kilo 2'],
    ['молоко 3,2% 1 л', 'молоко 3,2%', '1 л'],
    ['2 κιλά πατάτες', 'πατάτες', '2 κιλά'],
    ['١٫٥ كيلو لحم', 'لحم', '١٫٥ كيلو'],
    ['۲ عدد پیاز', 'پیاز', '۲ عدد'],
    ['2 ק"ג אורז', 'אורז', '2 ק"ג'],
    ['2 ኪሎ ሩዝ', 'ሩዝ', '2 ኪሎ'],
    ['आधा किलो चावल', 'चावल', 'आधा किलो'],
    ['ডিম ৬টি', 'ডিম', '৬টি'],
    ['૨ કિલો ચોખા', 'ચોખા', '૨ કિલો'],
    ['அரிசி 2 கிலோ', 'அரிசி', '2 கிலோ'],
    ['బియ్యం 2 కిలోలు', 'బియ్యం', '2 కిలోలు'],
    ['ไข่ ๖ ฟอง', 'ไข่', '๖ ฟอง'],
    ['trứng 6 quả', 'trứng', '6 quả'],
    ['两个番茄', '番茄', '两个'],
    ['五花肉500克', '五花肉', '500克'],
    ['卵６個', '卵', '６個'],
    ['2本のにんじん', 'にんじん', '2本'],
    ['양파 두 개', '양파', '두 개'],
  ])('reads the language and script of "%s"', (text, name, quantityText) => {
    expect(parseIngredientEntries(text)).toEqual([{ name, quantityText, isLeftover: false }]);
  });

  it.each([
    ['1 l 2% milk', '2% milk', '1 l'],
    ['2 7up', '7up', '2'],
    ['500g 00 flour', '00 flour', '500g'],
    ['3 packets 2-minute noodles', '2-minute noodles', '3 packets'],
    ['10 g leaf tea', 'leaf tea', '10 g'],
    ['1 i-aphula', 'i-aphula', '1'],
    ['1 pak choi', 'pak choi', '1'],
    ['6 cloves', 'cloves', '6'],
    ['4 ribs', 'ribs', '4'],
    ['2 stock cubes', 'stock cubes', '2'],
    ['1 chicken cut into 8 pieces', 'chicken cut into 8 pieces', '1'],
  ])('ends the quantity of "%s" where the name starts', (text, name, quantityText) => {
    expect(parseIngredientEntries(text)).toEqual([{ name, quantityText, isLeftover: false }]);
  });

  it.each([
    '2% milk',
    '7up',
    '7 Up',
    'V8',
    'A1 sauce',
    'omega 3',
    'flour type 405',
    "Pimm's No. 1",
    '2 minute noodles',
    'five spice',
    '3-in-1 coffee',
    '1000 Island dressing',
    '80/20 mince',
    'chocolate 70%',
    'milk (2%)',
    'milk $3',
    'half-fat milk',
    'Bar One',
    '三文鱼',
    '八角',
  ])('finds no quantity in "%s"', (name) => {
    expect(parseIngredientEntries(name)).toEqual([{ name, quantityText: null, isLeftover: false }]);
  });
});
