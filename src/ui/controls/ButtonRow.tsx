import { Children, createContext, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

export const IsInButtonRowContext = createContext(false);

/** Lays out buttons side by side at equal widths and heights. */
export function ButtonRow({ children }: { children: ReactNode }) {
  return (
    <IsInButtonRowContext value>
      <View style={styles.row}>
        {Children.map(children, (button) => button && <View style={styles.cell}>{button}</View>)}
      </View>
    </IsInButtonRowContext>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: 8 },
  cell: { flex: 1 },
});
