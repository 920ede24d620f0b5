import { showPantryEditToast } from '../../components/ingredients/showPantryEditToast';
import { playHaptic } from '../../components/playHaptic';
import type { IngredientEntry } from '../../domain/ingredientEntry';
import { addToPantry } from '../../store/pantry';
import type { UserStore } from '../../store/userStore';

/** For the shortcuts that add without the field. Returns whether every entry was accepted. */
export function addEntriesWithFeedback(store: UserStore, entries: IngredientEntry[]): boolean {
  const result = addToPantry(store, entries, 'typed');
  const isAccepted = result.rejections.length === 0;
  if (isAccepted) playHaptic();
  showPantryEditToast(result);
  return isAccepted;
}
