import type { UserStore } from './userStore';
import type { Preferences } from '../domain/preferences';
import type { Draft, Profile } from '../domain/types';

/** Creates the profile, with the AI consent that ends Setup. */
export function completeSetup(store: UserStore, userId: string, preferences: Preferences): void {
  const profile = { ...preferences, id: userId, speechRate: 1, hasAiConsent: true };
  store.editRecords({ profiles: { upserts: [profile] } });
}

export function updateProfile(store: UserStore, fields: Partial<Draft<Profile>>): void {
  const upserts = store.getState().records.profiles.map((profile) => ({ ...profile, ...fields }));
  store.editRecords({ profiles: { upserts } });
}
