import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { FadeIn, FadeOut } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '../../components/IconButton';
import { useSaveButtonProps } from '../../components/recipes/useSaveButtonProps';
import { ScreenHeader } from '../../components/ScreenHeader';
import type { Recipe } from '../../domain/types';
import { durationsMs, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';

/** Excludes the top inset. */
export const HEADER_HEIGHT = sizes.touchTarget + 2 * spacing.md;

interface Props {
  recipe: Recipe;
  /** Adds a background and the title, once the hero has scrolled away. */
  isOpaque: boolean;
}

/** Floats over the scrolling content, so that Back and Save stay reachable. */
export function RecipeHeader({ recipe, isOpaque }: Props): ReactElement {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const saveButtonProps = useSaveButtonProps(recipe.id);
  return (
    <View style={[styles.header, { paddingTop: insets.top }]}>
      {isOpaque && (
        <Animated.View
          entering={FadeIn.duration(durationsMs.short)}
          exiting={FadeOut.duration(durationsMs.short)}
          style={[StyleSheet.absoluteFill, styles.background]}
        />
      )}
      <ScreenHeader
        dismissal="back"
        title={isOpaque ? recipe.title : undefined}
        titleLanguage={recipe.language}
        trailing={<IconButton {...saveButtonProps} />}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  header: { position: 'absolute', top: 0, left: 0, right: 0, zIndex: 1 },
  background: {
    borderBottomWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.background,
  },
}));
