import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { HaveShareBar } from './HaveShareBar';
import { IdeaActionButton } from './IdeaActionButton';
import { IdeaSummary } from './IdeaSummary';
import { Card } from '../../components/Card';
import { useSaveButtonProps } from '../../components/recipes/useSaveButtonProps';
import { showToast } from '../../components/toast/toast';
import { Touchable } from '../../components/Touchable';
import type { Recipe } from '../../domain/types';
import { useSession } from '../../session/contexts';
import { skipDish } from '../../store/recipes';
import { spacing } from '../../theme/metrics';

/** With less room than this at 100% text, the actions wrap to a row of their own. */
const MIN_HAVE_SHARE_WIDTH = 140;

export function IdeaCard({ recipe }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { store } = useSession();
  const { fontScale } = useWindowDimensions();
  const saveButtonProps = useSaveButtonProps(recipe.id);

  function handleOpen(): void {
    navigation.navigate('Recipe', { recipeId: recipe.id });
  }

  function handleSkip(): void {
    const onUndo = skipDish(store, recipe);
    showToast({ tone: 'info', message: t('ideas.card.skipped'), onUndo });
  }

  return (
    <Card testID="idea-card">
      {/* Screen readers get the summary as text, and use the Open button. */}
      <Touchable accessible={false} role="none" onPress={handleOpen}>
        <IdeaSummary recipe={recipe} />
      </Touchable>
      <View style={styles.footer}>
        <View style={[styles.haveShare, { flexBasis: MIN_HAVE_SHARE_WIDTH * fontScale }]}>
          <HaveShareBar recipe={recipe} />
        </View>
        <View style={styles.actions}>
          <IdeaActionButton
            icon="eye-off-outline"
            label={t('ideas.card.skip')}
            dishTitle={recipe.title}
            onPress={handleSkip}
          />
          <IdeaActionButton {...saveButtonProps} dishTitle={recipe.title} />
          <IdeaActionButton
            isPrimary
            icon="arrow-forward"
            label={t('ideas.card.open')}
            dishTitle={recipe.title}
            onPress={handleOpen}
          />
        </View>
      </View>
    </Card>
  );
}

const styles = StyleSheet.create({
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    rowGap: spacing.sm,
    padding: 10,
  },
  // Takes the free width of a shared row, so the actions grow only on a row of their own.
  haveShare: { flexGrow: 100, flexShrink: 1, paddingLeft: 6, paddingRight: spacing.sm },
  actions: { flexGrow: 1, flexDirection: 'row', gap: 6 },
});
