import { useEffect, useId } from 'react';
import { create } from 'zustand';

/** The ids of the mounted sheets, topmost last. */
const useSheetStore = create<{ ids: string[] }>(() => ({ ids: [] }));

export function useHasOpenSheet(): boolean {
  return useSheetStore(({ ids }) => ids.length > 0);
}

/** Registers the calling sheet while it is mounted. */
export function useSheetRegistration(): { isTopmost: boolean } {
  const sheetId = useId();
  useEffect(() => {
    useSheetStore.setState(({ ids }) => ({ ids: [...ids, sheetId] }));
    return () => useSheetStore.setState(({ ids }) => ({ ids: ids.filter((id) => id !== sheetId) }));
  }, [sheetId]);
  return { isTopmost: useSheetStore(({ ids }) => ids.at(-1) === sheetId) };
}
