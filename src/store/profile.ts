import type { Draft, Profile } from '../domain/types';
import type { UserStore } from './userStore';

export function updateProfile(store: UserStore, fields: Partial<Draft<Profile>>): void {
  const upserts = store.getState().records.profiles.map((profile) => ({ ...profile, ...fields }));
  store.editRecords({ profiles: { upserts } });
}
