import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from './AppText';
import { Illustration } from './Illustration';
import { getIngredientIllustration } from '../domain/catalogue';
import { capitalizeName } from '../domain/text';
import type { Category } from '../domain/types';
import { useProfile } from '../session/useUserState';
import { ingredientIllustrations } from '../theme/ingredientIllustrations';
import { radii, sizes, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/useColors';

interface Props {
  item: { name: string; englishName?: string | null; category?: Category; isLeftover?: boolean };
  /** Joined into the second line. Empty parts are left out. */
  details: (string | null | false)[];
}

/** An ingredient's picture, name and details, as every list shows them. */
export function IngredientSummary({ item, details }: Props): ReactElement {
  const styles = useStyles();
  const { language } = useProfile();
  const caption = details.filter(Boolean).join(' · ');
  return (
    <View style={styles.summary}>
      <View style={styles.avatar}>
        <Illustration
          source={ingredientIllustrations[getIngredientIllustration(item, language)]}
          size={30}
        />
      </View>
      <View style={styles.text}>
        <AppText variant="label" style={styles.line}>
          {capitalizeName(item.name)}
        </AppText>
        {caption !== '' && (
          <AppText variant="caption" color="textSecondary" numberOfLines={2} style={styles.line}>
            {caption}
          </AppText>
        )}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  summary: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingVertical: 10,
  },
  avatar: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.round,
    backgroundColor: colors.muted,
  },
  // Keeps a right-to-left name beside its picture.
  text: { flex: 1, alignItems: 'flex-start' },
  line: { maxWidth: '100%' },
}));
