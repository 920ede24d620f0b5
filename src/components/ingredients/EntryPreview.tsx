import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import type { IngredientEntry } from '../../domain/ingredientEntry';
import { capitalizeName } from '../../domain/text';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';
import { AppText } from '../AppText';
import { IngredientPicture } from './IngredientPicture';

const MAX_VISIBLE_ENTRY_COUNT = 8;

export interface EntryPreviewProps {
  entries: IngredientEntry[];
  /** Shown after the entry's quantity. Empty parts are left out. */
  getEntryNotes: (entry: IngredientEntry) => (string | false | undefined)[];
}

export function EntryPreview({ entries, getEntryNotes }: EntryPreviewProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const hiddenCount = entries.length - MAX_VISIBLE_ENTRY_COUNT;
  return (
    <ScrollView
      keyboardShouldPersistTaps="always"
      alwaysBounceVertical={false}
      style={styles.preview}
      contentContainerStyle={styles.content}
    >
      <AppText variant="eyebrow" color="brandText">
        {t('kitchen.field.previewTitle', { count: entries.length })}
      </AppText>
      {entries.slice(0, MAX_VISIBLE_ENTRY_COUNT).map((entry, index) => (
        <View key={index} style={styles.entry}>
          <IngredientPicture name={entry.name} isLeftover={entry.isLeftover} />
          <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.label}>
            <AppText variant="captionBold">{capitalizeName(entry.name)}</AppText>
            {[entry.quantityText, ...getEntryNotes(entry)].map(
              (detail) => detail && ` · ${detail}`,
            )}
          </AppText>
        </View>
      ))}
      {hiddenCount > 0 && (
        <AppText variant="captionBold" color="textSecondary">
          {t('kitchen.field.previewOverflow', { count: hiddenCount })}
        </AppText>
      )}
    </ScrollView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  preview: { flexGrow: 0, marginTop: spacing.sm },
  content: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: 6,
    paddingHorizontal: spacing.gutter,
  },
  entry: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: spacing.sm,
    paddingVertical: spacing.xs,
    borderRadius: radii.badge,
    backgroundColor: colors.brandTint,
  },
  label: { flexShrink: 1 },
}));
