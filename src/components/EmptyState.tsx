import type { PropsWithChildren, ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from './AppText';
import { IllustrationScene, type SceneProps } from './IllustrationScene';
import { spacing } from '../theme/metrics';

interface Props extends SceneProps, PropsWithChildren {
  title: string;
  message?: string;
}

/** An empty, error or permission state. `children` offer the next step. */
export function EmptyState({ title, message, children, ...sceneProps }: Props): ReactElement {
  return (
    <View style={styles.container}>
      <IllustrationScene {...sceneProps} />
      <View style={styles.text}>
        <AppText role="heading" variant="heading" isCentered>
          {title}
        </AppText>
        {message ? (
          <AppText color="textSecondary" isCentered>
            {message}
          </AppText>
        ) : null}
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    justifyContent: 'center',
    gap: spacing.lg,
    paddingVertical: spacing.sm,
  },
  text: { gap: spacing.sm, paddingHorizontal: spacing.md },
});
