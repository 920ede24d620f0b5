import type { UserStore } from './userStore';
import type { Recipe } from '../domain/types';

/** Returns the id of the new cook event. */
export function recordCookEvent(store: UserStore, recipe: Recipe): string {
  const { createId, now } = store.getEditContext();
  const cookEvent = {
    id: createId(),
    recipeId: recipe.id,
    dishKey: recipe.dishKey,
    cookedAt: now,
    photoFileName: null,
  };
  store.editRecords({ cookEvents: { upserts: [cookEvent] } });
  return cookEvent.id;
}

export function linkDishPhoto(store: UserStore, cookEventId: string, photoFileName: string): void {
  const { cookEvents } = store.getState().records;
  const upserts = cookEvents
    .filter(({ id }) => id === cookEventId)
    .map((cookEvent) => ({ ...cookEvent, photoFileName }));
  store.editRecords({ cookEvents: { upserts } });
}
