import type { Vocabulary } from '../matchers';

/** List titles, storage areas and column headers. None of them is a food. */
export const HEADINGS: Vocabulary = {
  en: `shopping, shopping list, my shopping list, grocery list, groceries, list, my list, to buy,
    ingredient, ingredients, inventory, kitchen, my kitchen, fridge, my fridge, in the fridge,
    freezer, in the freezer, pantry, my pantry, cupboard, dairy, produce, bakery, other, item, items,
    name, product, food, quantity, qty, amount, unit, units, notes`,
  zu: 'izithako, uhlu lokuthenga, ifriji',
  af: 'inkopielys, inkopies, bestanddele, yskas, vrieskas, spens, hoeveelheid',
  de: 'einkaufsliste, einkaufszettel, einkauf, zutaten, kühlschrank, vorrat, artikel, menge, einheit',
  es: 'lista de la compra, lista de compras, ingredientes, nevera, despensa, producto, cantidad',
  fr: 'liste de courses, courses, ingrédients, frigo, placard, produit, quantité',
  it: 'lista della spesa, spesa, ingredienti, dispensa, quantità',
  nl: 'boodschappen, boodschappenlijst, ingrediënten, koelkast, aantal',
  pt: 'compras, geladeira, frigorífico, quantidade',
  ar: 'قائمة التسوق, المكونات, المقادير',
  hi: 'सामग्री',
  id: 'daftar belanja, bahan, bahan-bahan',
  ja: '買い物リスト, 材料, 冷蔵庫',
  ko: '장보기 목록, 재료, 냉장고',
  pl: 'lista zakupów, składniki',
  ru: 'список покупок, продукты, ингредиенты, холодильник',
  tr: 'alışveriş listesi, malzemeler',
  'zh-Hans': '购物清单, 購物清單, 食材, 冰箱',
};

/** Headings only where they introduce other items, since "fruit" can also be an item. */
export const FOOD_GROUPS: Vocabulary = {
  en: 'meat, fruit, fruits, veg, veggies, vegetables, herbs, spices, frozen, drinks, snacks, tins',
  af: 'vleis, vrugte, groente',
  de: 'fleisch, obst, gemüse',
  es: 'carne, fruta, frutas, verduras',
  fr: 'viande, légumes',
  it: 'frutta, verdura',
  nl: 'vlees, groenten',
};
