import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { GradientView } from '../../components/GradientView';
import { Icon, type IconName } from '../../components/Icon';
import { Touchable } from '../../components/Touchable';
import { spacing } from '../../theme/metrics';
import { createThemedStyles } from '../../theme/useColors';

interface Props {
  icon: IconName;
  label: string;
  /** Tells screen readers which card the button belongs to. */
  dishTitle: string;
  onPress: () => void;
  isPrimary?: boolean;
}

export function IdeaActionButton({
  icon,
  label,
  dishTitle,
  onPress,
  isPrimary = false,
}: Props): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const color = isPrimary ? 'onBrand' : 'text';
  return (
    <Touchable
      aria-label={t('ideas.card.actionLabel', { action: label, title: dishTitle })}
      onPress={() => onPress()}
      style={styles.button}
    >
      {isPrimary && <GradientView gradient="brand" style={StyleSheet.absoluteFill} />}
      <Icon name={icon} color={color} />
      <AppText variant="tiny" color={color}>
        {label}
      </AppText>
    </Touchable>
  );
}

const useStyles = createThemedStyles((colors) => ({
  button: {
    flexGrow: 1,
    minHeight: 48,
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    padding: spacing.xs,
    borderRadius: 14,
    backgroundColor: colors.muted,
  },
}));
