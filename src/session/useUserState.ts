import { useStore } from 'zustand';

import { useSession } from './contexts';
import type { Entitlement, Profile, Recipe } from '../domain/types';
import type { Collection, RecordLists } from '../store/records';
import type { SessionStatus } from '../store/sessionStatus';
import type { UserState } from '../store/userState';

/** `selector` must return a primitive or an object from the state, never a new object. */
export function useUserState<Value>(selector: (state: UserState) => Value): Value {
  return useStore(useSession().store, selector);
}

export function useSessionStatus<Value>(selector: (status: SessionStatus) => Value): Value {
  return useStore(useSession().status, selector);
}

export function useRecords<C extends Collection>(collection: C): RecordLists[C] {
  return useUserState((state) => state.records[collection]);
}

/** For the screens after Setup. */
export function useProfile(): Profile {
  const [profile] = useRecords('profiles');
  if (!profile) throw new Error('useProfile requires a completed Setup');
  return profile;
}

/** For the screens after the first sync. */
export function useEntitlement(): Entitlement {
  const entitlement = useUserState((state) => state.entitlement);
  if (!entitlement) throw new Error('useEntitlement requires a completed first sync');
  return entitlement;
}

export function useIsRejected(recordId: string): boolean {
  return useUserState((state) => state.rejections.some(({ id }) => id === recordId));
}

/** For a screen that was opened with `recipeId`. A loaded recipe stays in memory. */
export function useRecipe(recipeId: string): Recipe {
  const recipe = useUserState((state) => state.recipesById[recipeId]);
  if (!recipe) throw new Error(`recipesById has no recipe ${recipeId}`);
  return recipe;
}
