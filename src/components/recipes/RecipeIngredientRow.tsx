import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { capitalizeName } from '../../domain/text';
import type { Language, RecipeIngredient } from '../../domain/types';
import type { ColorName } from '../../theme/colors';
import { spacing } from '../../theme/metrics';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { getRowStyle } from './getRowStyle';

const STATUS_ICONS = {
  available: { name: 'checkmark-circle', color: 'success' },
  missing: { name: 'cart-outline', color: 'warning' },
  listed: { name: 'cart', color: 'textSecondary' },
} satisfies Record<string, { name: IconName; color: ColorName }>;

/** `listed` is missing from the pantry and already on the shopping list. */
export type IngredientStatus = keyof typeof STATUS_ICONS;

interface Props {
  ingredient: RecipeIngredient;
  language: Language;
  status: IngredientStatus;
  onPress?: (ingredient: RecipeIngredient) => void;
}

export function RecipeIngredientRow({
  ingredient,
  language,
  status,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const name = capitalizeName(ingredient.name);
  const statusText = t(`recipe.ingredients.status.${status}`);
  const rowStyle = getRowStyle(language);
  const rowProps = {
    accessible: true,
    accessibilityLanguage: language,
    'aria-label': [name, ingredient.amount, statusText].filter(Boolean).join(', '),
    style: [styles.row, rowStyle],
  };
  const content = (
    <>
      <Icon {...STATUS_ICONS[status]} size={26} />
      <View style={[styles.text, rowStyle]}>
        <View style={[styles.description, rowStyle]}>
          <AppText variant="bodyBold" language={language} style={styles.phrase}>
            {name}
          </AppText>
          {status !== 'available' && (
            <AppText variant="caption" color={STATUS_ICONS[status].color}>
              {statusText}
            </AppText>
          )}
        </View>
        <AppText color="textSecondary" language={language} style={styles.phrase}>
          {ingredient.amount}
        </AppText>
      </View>
    </>
  );
  return onPress ? (
    <Touchable {...rowProps} onPress={() => onPress(ingredient)}>
      {content}
    </Touchable>
  ) : (
    <View {...rowProps}>{content}</View>
  );
}

const styles = StyleSheet.create({
  row: {
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: 14,
    paddingVertical: spacing.md,
  },
  // An amount that does not fit beside the name wraps below it.
  text: { flex: 1, flexWrap: 'wrap', justifyContent: 'space-between', columnGap: spacing.md },
  description: { maxWidth: '100%', flexWrap: 'wrap', alignItems: 'center', columnGap: spacing.md },
  phrase: { maxWidth: '100%' },
});
