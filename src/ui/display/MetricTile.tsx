import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { COMPACT_FONT_SCALE_LIMIT, corners, type ColorToken } from '../../theme';
import { AppText } from '../foundation/AppText';
import { ContentCard } from './ContentCard';

// Any larger, "progress" breaks in a row of four tiles on a 320-point screen.
const LABEL_FONT_SCALE_LIMIT = 1.1;

interface MetricTileProps {
  value: number;
  label: string;
  /** A 15-point `StatusSymbol` or `Icon`. */
  symbol: ReactNode;
  valueColor?: ColorToken;
  onPress?: () => void;
}

/** A counter. Tiles in a row share its width equally. */
export function MetricTile({ value, label, symbol, valueColor, onPress }: MetricTileProps) {
  return (
    <ContentCard accessibilityLabel={`${label}, ${value}`} onPress={onPress} style={styles.tile}>
      <View style={styles.valueRow}>
        <AppText
          variant="headlineSmall"
          color={valueColor}
          numberOfLines={1}
          adjustsFontSizeToFit
          maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
          style={styles.value}
        >
          {value}
        </AppText>
        {symbol}
      </View>
      <AppText
        variant="labelSmall"
        weight="500"
        color="foregroundMedium"
        style={styles.label}
        maxFontSizeMultiplier={LABEL_FONT_SCALE_LIMIT}
      >
        {label}
      </AppText>
    </ContentCard>
  );
}

const styles = StyleSheet.create({
  tile: {
    ...corners.small,
    flex: 1,
    minHeight: 62,
    gap: 1,
    paddingVertical: 9,
    paddingHorizontal: 10,
  },
  valueRow: { flexDirection: 'row', alignItems: 'center' },
  value: { flex: 1 },
  label: { marginRight: -8 },
});
