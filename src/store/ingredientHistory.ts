import type { RecordsEdit } from './edits';
import type { Undo, UserStore } from './userStore';

const MAX_HISTORY_LENGTH = 300;

/** Applies `edit` and moves `names` to the front of the history. The Undo reverts both. */
export function editWithHistory(
  store: UserStore,
  edit: RecordsEdit,
  names: readonly string[],
): Undo {
  const { ingredientHistory } = store.getState();
  const undoEdit = store.editRecords(edit);
  store.setState({
    ingredientHistory: [...new Set([...names, ...ingredientHistory])].slice(0, MAX_HISTORY_LENGTH),
  });
  return () => {
    undoEdit();
    store.setState({ ingredientHistory });
  };
}

/** Stops a corrected misspelling from being suggested. */
export function renameInHistory(store: UserStore, previousName: string, nextName: string): void {
  store.setState(({ ingredientHistory }) => ({
    ingredientHistory: ingredientHistory.map((name) => (name === previousName ? nextName : name)),
  }));
}
