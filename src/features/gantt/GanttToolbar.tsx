import { useState } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { spacing } from '../../theme';
import { createStyles, FilterToggle, SegmentedControl, StatusSymbol } from '../../ui';
import type { ScaleName } from './geometry/dimensions';

const SCALE_OPTIONS = [
  { value: 'day', label: 'Day' },
  { value: 'week', label: 'Week' },
] as const;

interface GanttToolbarProps {
  scaleName: ScaleName;
  showsCriticalPath: boolean;
  onSelectScale: (scaleName: ScaleName) => void;
  onToggleCriticalPath: () => void;
  onShowToday: () => void;
}

export function GanttToolbar({
  scaleName,
  showsCriticalPath,
  onSelectScale,
  onToggleCriticalPath,
  onShowToday,
}: GanttToolbarProps) {
  const styles = useStyles();
  const { width } = useWindowDimensions();
  const [hasOverflowed, setHasOverflowed] = useState(false);
  return (
    <ScrollView
      horizontal
      alwaysBounceHorizontal={false}
      showsHorizontalScrollIndicator={false}
      onContentSizeChange={(contentWidth) => {
        if (Math.floor(contentWidth) > Math.ceil(width)) setHasOverflowed(true);
      }}
      style={styles.toolbar}
      contentContainerStyle={styles.content}
    >
      <SegmentedControl
        compact
        accessibilityLabel="Scale"
        options={SCALE_OPTIONS}
        value={scaleName}
        onChange={onSelectScale}
      />
      <View style={styles.spacer} />
      <FilterToggle
        label={hasOverflowed ? 'Critical' : 'Critical path'}
        accessibilityLabel="Critical path"
        leading={<StatusSymbol status="critical" size={12} />}
        selected={showsCriticalPath}
        onPress={onToggleCriticalPath}
      />
      <FilterToggle label="Today" onPress={onShowToday} />
    </ScrollView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toolbar: { flexGrow: 0, borderBottomWidth: 1, borderColor: colors.strokeDivider },
  content: {
    flexGrow: 1,
    alignItems: 'center',
    gap: 6,
    paddingVertical: 8,
    paddingHorizontal: spacing.screenMargin,
  },
  spacer: { flexGrow: 1, marginLeft: -6 },
}));
