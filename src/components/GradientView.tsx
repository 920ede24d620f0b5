import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement } from 'react';
import type { ViewProps } from 'react-native';

import { gradients, type GradientName } from '../theme/colors';
import { SchemeContext } from '../theme/useColors';

interface Props extends ViewProps {
  gradient: GradientName;
}

/** A gradient surface. Its children take the colour scheme that is legible on it. */
export function GradientView({ gradient, children, ...viewProps }: Props): ReactElement {
  const { colors, scheme } = gradients[gradient];
  return (
    <LinearGradient colors={colors} start={[0, 0]} end={[1, 1]} {...viewProps}>
      <SchemeContext value={scheme}>{children}</SchemeContext>
    </LinearGradient>
  );
}
