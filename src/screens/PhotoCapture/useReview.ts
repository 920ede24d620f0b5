import { useState } from 'react';

import { showPantryEditToast } from '../../components/ingredients/showPantryEditToast';
import { playHaptic } from '../../components/playHaptic';
import type { IngredientEntry } from '../../domain/ingredientEntry';
import {
  addDetectedItems,
  getRemainingItems,
  saveReviewItem,
  toggleReviewItem,
  type ReviewItem,
} from '../../domain/photoReview';
import type { DetectedItem } from '../../domain/types';
import { useSession } from '../../session/contexts';
import { useProfile } from '../../session/useUserState';
import { addToPantry } from '../../store/pantry';

export interface Review {
  items: ReviewItem[];
  photoUris: string[];
  /** `items` is what the last confirmation could not add. */
  hasReachedLimit: boolean;
  addPhoto: (detectedItems: DetectedItem[], photoUri: string) => void;
  toggleItem: (item: ReviewItem) => void;
  saveItem: (item: ReviewItem, entry: IngredientEntry) => void;
  /** Returns whether every checked item is now in the pantry. */
  confirmItems: () => boolean;
}

export function useReview(): Review {
  const { store } = useSession();
  const { language } = useProfile();
  const [items, setItems] = useState<ReviewItem[]>([]);
  const [photoUris, setPhotoUris] = useState<string[]>([]);
  const [hasReachedLimit, setHasReachedLimit] = useState(false);

  function updateItems(nextItems: ReviewItem[]): void {
    playHaptic();
    setItems(nextItems);
  }

  function addPhoto(detectedItems: DetectedItem[], photoUri: string): void {
    const { pantryItems } = store.getState().records;
    updateItems(addDetectedItems(items, detectedItems, pantryItems, store.getEditContext()));
    setPhotoUris([...photoUris, photoUri]);
  }

  function confirmItems(): boolean {
    const checkedItems = items.filter((item) => item.isChecked);
    if (checkedItems.length === 0) return true;
    const { undo, ...result } = addToPantry(store, checkedItems, 'photo');
    playHaptic();
    if (result.rejections.length === 0) {
      showPantryEditToast({ ...result, undo });
      return true;
    }
    // No Undo: the added items leave the review, so undoing would lose them.
    showPantryEditToast(result);
    setItems(getRemainingItems(items, result.rejections, language));
    setHasReachedLimit(true);
    return false;
  }

  return {
    items,
    photoUris,
    hasReachedLimit,
    addPhoto,
    confirmItems,
    toggleItem: (item) => updateItems(toggleReviewItem(items, item)),
    saveItem: (item, entry) => setItems(saveReviewItem(items, item, entry, language)),
  };
}
