import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { EntryFormSheet, type EntrySheetProps } from '../../components/ingredients/EntryFormSheet';
import { AISLE_ORDER } from '../../domain/shoppingAisles';
import type { ShoppingEntry } from '../../domain/shoppingEdits';
import type { ShoppingItem } from '../../domain/types';
import { spacing } from '../../theme/metrics';

interface Props extends Omit<EntrySheetProps<ShoppingEntry>, 'title' | 'entry'> {
  item: ShoppingItem;
}

export function ShoppingItemSheet({ item, ...sheetProps }: Props): ReactElement {
  const { t } = useTranslation();
  return (
    <EntryFormSheet
      {...sheetProps}
      title={t('shopping.sheet.editTitle')}
      entry={{ name: item.name, quantityText: item.amount, category: item.category }}
      renderOptions={(draft, setDraft) => (
        <View style={styles.aisleField}>
          <AppText variant="captionBold" color="textSecondary">
            {t('shopping.sheet.aisle')}
          </AppText>
          <View role="radiogroup" style={styles.aisles}>
            {AISLE_ORDER.map((category) => (
              <Chip
                key={category}
                role="radio"
                label={t(`shopping.aisles.${category}`)}
                isChecked={category === draft.category}
                onPress={() => setDraft({ ...draft, category })}
              />
            ))}
          </View>
        </View>
      )}
    />
  );
}

const styles = StyleSheet.create({
  aisleField: { gap: 6 },
  aisles: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
});
