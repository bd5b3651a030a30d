import { Children, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Lays out buttons side by side at equal widths. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <View style={styles.row}>
      {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  cell: { flex: 1 },
});
