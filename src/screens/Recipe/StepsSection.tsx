import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { CardRowGroup } from '../../components/CardRow';
import { getRowStyle } from '../../components/recipes/getRowStyle';
import { SectionHeader } from '../../components/SectionHeader';
import type { Recipe } from '../../domain/types';
import { radii, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';

export function StepsSection({ recipe: { steps, language } }: { recipe: Recipe }): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <>
      <SectionHeader
        title={t('recipe.steps.title')}
        detail={t('recipe.steps.count', { count: steps.length })}
      />
      <CardRowGroup>
        {steps.map((step, index) => (
          <View
            key={index}
            accessible
            role="listitem"
            accessibilityLanguage={language}
            style={[styles.step, getRowStyle(language)]}
          >
            <View style={styles.number}>
              <AppText variant="captionBold" color="brandText">
                {index + 1}
              </AppText>
            </View>
            <AppText language={language} style={styles.text}>
              {step}
            </AppText>
          </View>
        ))}
      </CardRowGroup>
    </>
  );
}

const useStyles = createThemedStyles((colors) => ({
  step: { alignItems: 'flex-start', gap: spacing.md, padding: 14 },
  number: {
    minWidth: 26,
    alignItems: 'center',
    padding: spacing.xs,
    borderRadius: radii.round,
    backgroundColor: colors.brandTint,
  },
  text: { flex: 1, paddingTop: 2 },
}));
