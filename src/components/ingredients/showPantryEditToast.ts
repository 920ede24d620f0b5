import { showEditToast, type EditSummary } from './editMessages';

/** Reports what was added, merged, truncated or rejected, and offers `result.undo` if it exists. */
export function showPantryEditToast(result: EditSummary): void {
  showEditToast(result, 'kitchen');
}
