import { Children, isValidElement, type ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { corners, spacing } from '../../theme';
import { createStyles } from '../foundation/ThemeProvider';
import { Divider } from './Divider';

interface GroupedListProps {
  style?: StyleProp<ViewStyle>;
  /** The rows. A separator is drawn between direct children, so do not wrap rows in a fragment. */
  children: ReactNode;
}

export function GroupedList({ style, children }: GroupedListProps) {
  const rows = Children.toArray(children).filter(isValidElement);
  return (
    <View style={style}>
      {rows.map((row, index) => (
        <GroupedCell key={row.key} isFirst={index === 0} isLast={index === rows.length - 1}>
          {row}
        </GroupedCell>
      ))}
    </View>
  );
}

interface GroupedCellProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row's part of a group's surface. Wrap each row of a virtualized list in it. */
export function GroupedCell({ isFirst, isLast, children }: GroupedCellProps) {
  const styles = useStyles();
  return (
    <View style={[styles.cell, isFirst && styles.first, isLast && styles.last]}>
      {!isFirst && <Divider style={styles.separator} />}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors, scheme }) => {
  const { borderRadius, borderCurve } = corners.medium;
  const outlineWidth = scheme === 'light' ? 1 : 0;
  return {
    cell: {
      overflow: 'hidden',
      borderCurve,
      borderLeftWidth: outlineWidth,
      borderRightWidth: outlineWidth,
      borderColor: colors.strokeDivider,
      backgroundColor: colors.layer1,
    },
    first: {
      borderTopWidth: outlineWidth,
      borderTopLeftRadius: borderRadius,
      borderTopRightRadius: borderRadius,
    },
    last: {
      borderBottomWidth: outlineWidth,
      borderBottomLeftRadius: borderRadius,
      borderBottomRightRadius: borderRadius,
    },
    separator: { marginHorizontal: spacing.cardPadding },
  };
});
