import { Children, isValidElement, type PropsWithChildren, type ReactElement } from 'react';
import { View } from 'react-native';

import { Card } from './Card';
import { radii, spacing } from '../theme/metrics';
import { createThemedStyles } from '../theme/useColors';

interface Props extends PropsWithChildren {
  isFirst: boolean;
  isLast: boolean;
}

/** One row of a card. A virtualised list uses it directly, since its rows share no parent. */
export function CardRow({ isFirst, isLast, children }: Props): ReactElement {
  const styles = useStyles();
  return (
    <View style={[styles.row, isFirst && styles.firstRow, isLast && styles.lastRow]}>
      {children}
      {!isLast && <View style={styles.divider} />}
    </View>
  );
}

/** A card with a divider between its children. */
export function CardRowGroup({ children }: PropsWithChildren): ReactElement {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <Card>
      {rows.map((row, index) => (
        <CardRow key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </CardRow>
      ))}
    </Card>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { overflow: 'hidden', backgroundColor: colors.card },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  // Outside the layout, so that a recycled row's height does not depend on its position.
  divider: {
    position: 'absolute',
    bottom: 0,
    left: spacing.lg,
    right: spacing.lg,
    height: 1,
    backgroundColor: colors.muted,
  },
}));
