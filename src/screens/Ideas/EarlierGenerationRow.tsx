import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { GradientView } from '../../components/GradientView';
import { Icon } from '../../components/Icon';
import { Illustration } from '../../components/Illustration';
import { getRowStyle } from '../../components/recipes/getRowStyle';
import { Touchable } from '../../components/Touchable';
import type { Recipe } from '../../domain/types';
import { formatDayAndMonth } from '../../i18n/formatDate';
import type { GenerationSummary } from '../../store/userState';
import { dishIllustrations } from '../../theme/illustrations';
import { spacing } from '../../theme/metrics';

interface Props {
  generation: GenerationSummary;
  recipes: Recipe[];
  isExpanded: boolean;
  onPress: () => void;
}

/** The date of an earlier generation and, while it is collapsed, its dish names. */
export function EarlierGenerationRow({
  generation,
  recipes,
  isExpanded,
  onPress,
}: Props): ReactElement {
  const { t } = useTranslation();
  const hasIdeas = recipes.length > 0;
  return (
    <Card>
      <Touchable
        aria-expanded={isExpanded}
        disabled={!hasIdeas}
        onPress={onPress}
        style={styles.content}
      >
        <View style={styles.header}>
          <View style={styles.title}>
            <AppText variant="bodyBold">{formatDayAndMonth(generation.createdAt)}</AppText>
            <AppText variant="caption" color="textSecondary">
              {hasIdeas
                ? t('ideas.source', { count: generation.pantryItemCount })
                : t('ideas.allSkipped.title')}
            </AppText>
          </View>
          {hasIdeas && (
            <Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} color="textSecondary" />
          )}
        </View>
        {!isExpanded &&
          recipes.map(({ id, slot, illustration, title, language }) => (
            <View key={id} style={[styles.dish, getRowStyle(language)]}>
              <GradientView gradient={slot} style={styles.thumbnail}>
                <Illustration source={dishIllustrations[illustration]} size={26} />
              </GradientView>
              <AppText language={language} numberOfLines={1} style={styles.dishTitle}>
                {title}
              </AppText>
            </View>
          ))}
      </Touchable>
    </Card>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: 14 },
  header: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  title: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: spacing.sm,
  },
  dish: { alignItems: 'center', gap: spacing.md },
  thumbnail: { padding: spacing.xs, borderRadius: 10 },
  dishTitle: { flex: 1 },
});
