import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import Animated, { FadeIn } from 'react-native-reanimated';

import { palettes, type ColorName } from '../../theme/colors';
import { durationsMs, radii, sizes, spacing } from '../../theme/metrics';
import { createThemedStyles, SchemeContext } from '../../theme/useColors';
import { AppText } from '../AppText';
import { Icon, type IconName } from '../Icon';
import { Touchable } from '../Touchable';
import { hideToast, useToastStore, type Toast } from './toast';

const ICONS: Record<Toast['tone'], { name: IconName; color: ColorName }> = {
  success: { name: 'checkmark-circle', color: 'success' },
  info: { name: 'information-circle', color: 'textSecondary' },
  error: { name: 'alert-circle', color: 'error' },
};

export function ToastCard(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const toast = useToastStore((state) => state.toast);
  if (!toast) return null;

  function handleUndo(): void {
    hideToast();
    toast?.onUndo?.();
  }

  return (
    <Animated.View entering={FadeIn.duration(durationsMs.short)} style={styles.card}>
      <SchemeContext value="dark">
        <Touchable role="alert" onPress={hideToast} style={styles.content}>
          <Icon {...ICONS[toast.tone]} size={22} />
          <AppText maxFontSizeMultiplier={1.5} style={styles.message}>
            {toast.message}
          </AppText>
        </Touchable>
        {toast.onUndo && (
          <Touchable onPress={handleUndo} style={styles.undo}>
            <AppText variant="section" color="neon" maxFontSizeMultiplier={1.5}>
              {t('common.undo')}
            </AppText>
          </Touchable>
        )}
      </SchemeContext>
    </Animated.View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  card: {
    minHeight: sizes.control,
    flexDirection: 'row',
    marginHorizontal: spacing.gutter,
    marginVertical: spacing.sm,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: palettes.dark.border,
    backgroundColor: colors.statusCard,
    boxShadow: '0 6px 18px rgba(0, 0, 0, 0.25)',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
  },
  message: { flex: 1, minWidth: 0 },
  undo: { justifyContent: 'center', paddingLeft: spacing.xs, paddingRight: spacing.lg },
}));
