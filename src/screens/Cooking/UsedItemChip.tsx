import { useState, type ReactElement } from 'react';

import { Chip } from '../../components/Chip';
import { IngredientPicture } from '../../components/ingredients/IngredientPicture';
import { playHaptic } from '../../components/playHaptic';
import { capitalizeName } from '../../domain/text';
import type { PantryItem } from '../../domain/types';
import { useSession } from '../../session/contexts';
import { deletePantryItems } from '../../store/pantry';
import type { Undo } from '../../store/userStore';

/** Checking it deletes `item` from the pantry, and unchecking it restores the item. */
export function UsedItemChip({ item }: { item: PantryItem }): ReactElement {
  const { store } = useSession();
  const [deletion, setDeletion] = useState<{ undo: Undo } | null>(null);

  function toggleDeletion(): void {
    playHaptic();
    deletion?.undo();
    setDeletion(deletion ? null : { undo: deletePantryItems(store, [item.id]) });
  }

  return (
    <Chip
      role="checkbox"
      label={capitalizeName(item.name)}
      leading={<IngredientPicture {...item} />}
      isChecked={deletion !== null}
      onPress={toggleDeletion}
    />
  );
}
