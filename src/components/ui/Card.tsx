import { Children, Fragment, type PropsWithChildren } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';
import { radii } from '../../config/theme';
import { createThemedStyles } from '../../context/ThemeContext';

type CardProps = PropsWithChildren<{ style?: StyleProp<ViewStyle> }>;

export function Card({ children, style }: CardProps) {
  const styles = useStyles();
  return <View style={[styles.row, styles.first, styles.last, style]}>{children}</View>;
}

/** A card with a divider between its children. */
export function RowGroup({ children, style }: CardProps) {
  const styles = useStyles();
  return (
    <Card style={style}>
      {Children.toArray(children).map((child, index) => (
        <Fragment key={typeof child === 'object' && 'key' in child ? child.key : index}>
          {index > 0 && <View style={styles.divider} />}
          {child}
        </Fragment>
      ))}
    </Card>
  );
}

type CardSliceProps = PropsWithChildren<{ index: number; count: number }>;

/** One row of a `RowGroup`, for virtualised lists, which render their rows separately. */
export function CardSlice({ index, count, children }: CardSliceProps) {
  const styles = useStyles();
  return (
    <View style={[styles.row, index === 0 && styles.first, index === count - 1 && styles.last]}>
      {children}
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: {
    backgroundColor: colors.card,
    borderColor: colors.border,
    borderWidth: 1,
    borderTopWidth: 0,
  },
  first: { borderTopWidth: 1, borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  last: { borderBottomLeftRadius: radii.card, borderBottomRightRadius: radii.card },
  divider: { height: 1, backgroundColor: colors.border },
}));
