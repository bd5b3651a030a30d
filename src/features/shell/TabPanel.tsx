import { Activity, type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';

/**
 * Mounts `children` on the first selection. While another tab is selected they keep their state
 * but run no effects, so they follow no query or store.
 */
export function TabPanel({ isSelected, children }: { isSelected: boolean; children: ReactNode }) {
  const [wasSelected, setWasSelected] = useState(isSelected);
  if (isSelected && !wasSelected) setWasSelected(true);
  if (!wasSelected) return null;

  return (
    <Activity mode={isSelected ? 'visible' : 'hidden'}>
      <View style={styles.panel}>{children}</View>
    </Activity>
  );
}

const styles = StyleSheet.create({ panel: { flex: 1 } });
