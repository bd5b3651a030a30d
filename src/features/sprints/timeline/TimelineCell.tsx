import type { ReactNode } from 'react';
import { View } from 'react-native';

import { corners, spacing } from '../../../theme';
import { createStyles, StatusSymbol } from '../../../ui';
import type { TimelineRow } from './timelineRows';

export const RAIL_WIDTH = 40;

const STATE_SYMBOLS = { planned: 'todo', active: 'in_progress', closed: 'done' } as const;

interface TimelineCellProps {
  row: TimelineRow;
  isLastSprint: boolean;
  children: ReactNode;
}

/** Draws one row's part of the vertical line and of its sprint's card. */
export function TimelineCell({ row, isLastSprint, children }: TimelineCellProps) {
  const styles = useStyles();
  const { state } = row.sprint;
  const isCardStart = row.type === 'heading';
  return (
    <View style={styles.cell}>
      <View aria-hidden style={styles.rail}>
        {isCardStart && (
          <View style={styles.symbol}>
            <StatusSymbol status={STATE_SYMBOLS[state]} />
          </View>
        )}
        {!isLastSprint && <View style={styles.line} />}
      </View>
      <View
        style={[
          styles.card,
          state === 'active' && styles.activeCard,
          isCardStart && styles.cardStart,
          row.isCardEnd && styles.cardEnd,
        ]}
      >
        {children}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => {
  const { borderRadius, borderCurve } = corners.large;
  return {
    cell: { flexDirection: 'row', paddingRight: spacing.screenMargin },
    rail: { width: RAIL_WIDTH, alignItems: 'center', paddingLeft: 2 },
    symbol: { marginTop: 14, marginBottom: 6 },
    line: { flex: 1, width: 2, backgroundColor: colors.strokeEmphasis },
    card: {
      flex: 1,
      overflow: 'hidden',
      borderCurve,
      borderLeftWidth: 1,
      borderRightWidth: 1,
      borderColor: colors.strokeDivider,
      backgroundColor: colors.layer1,
    },
    activeCard: { borderColor: colors.strokeEmphasis },
    cardStart: {
      borderTopWidth: 1,
      borderTopLeftRadius: borderRadius,
      borderTopRightRadius: borderRadius,
    },
    cardEnd: {
      marginBottom: spacing.cardGap,
      borderBottomWidth: 1,
      borderBottomLeftRadius: borderRadius,
      borderBottomRightRadius: borderRadius,
    },
  };
});
