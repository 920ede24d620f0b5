import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { addEntriesWithFeedback } from './addEntriesWithFeedback';
import { Chip } from '../../components/Chip';
import { Icon } from '../../components/Icon';
import { IngredientPicture } from '../../components/ingredients/IngredientPicture';
import { getStarterNames } from '../../domain/catalogue';
import type { IngredientEntry } from '../../domain/ingredientEntry';
import { findPantryItem } from '../../domain/pantry';
import { capitalizeName } from '../../domain/text';
import { useSession } from '../../session/contexts';
import { useProfile, useRecords } from '../../session/useUserState';

interface Props {
  maxCount?: number;
  onAdd?: () => void;
}

/** One chip for each common food that the pantry lacks. A press adds that food. */
export function StarterChips({ maxCount, onAdd }: Props): ReactElement[] {
  const { t } = useTranslation();
  const { store } = useSession();
  const { language } = useProfile();
  const items = useRecords('pantryItems');

  function addStarter(entry: IngredientEntry): void {
    addEntriesWithFeedback(store, [entry]);
    onAdd?.();
  }

  return getStarterNames(language)
    .map((name) => ({ name, quantityText: null, isLeftover: false }))
    .filter((entry) => !findPantryItem(items, entry, language))
    .slice(0, maxCount)
    .map((entry) => (
      <Chip
        key={entry.name}
        label={capitalizeName(entry.name)}
        aria-label={t('kitchen.addStarter', { name: entry.name })}
        leading={<IngredientPicture name={entry.name} />}
        trailing={<Icon name="add" size={16} color="brandText" />}
        onPress={() => addStarter(entry)}
      />
    ));
}
