import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { COMPACT_FONT_SCALE_LIMIT, corners, spacing } from '../../theme';
import { IconButton } from '../controls/IconButton';
import { TextLink } from '../controls/TextLink';
import { AppText } from '../foundation/AppText';
import { createStyles } from '../foundation/ThemeProvider';
import type { Action } from '../foundation/types';

interface AppBarProps {
  title?: string;
  subtitle?: string;
  onBack?: () => void;
  onClose?: () => void;
  /** Content before the title, such as the brand mark. */
  leading?: ReactNode;
  /** Icon buttons at the trailing edge. */
  actions?: ReactNode;
  textAction?: Action;
  /** Draws the bar and the status bar area on `layer1`, as inside a project. */
  tinted?: boolean;
  /** The position in a multi-step flow; `current` starts at 1. */
  step?: { current: number; total: number };
  /** Content below the title row, such as `ViewTabs`. */
  children?: ReactNode;
}

export function AppBar({
  title,
  subtitle,
  onBack,
  onClose,
  leading,
  actions,
  textAction,
  tinted = false,
  step,
  children,
}: AppBarProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();

  return (
    <View
      style={[
        tinted && [styles.tinted, { marginTop: -top, paddingTop: top }],
        tinted && !children && styles.divider,
      ]}
    >
      <View style={[styles.row, !onBack && !onClose && styles.rowWithoutNavigation]}>
        {onBack && (
          <IconButton icon={ChevronLeft} size={22} accessibilityLabel="Back" onPress={onBack} />
        )}
        {onClose && <IconButton icon={X} size={22} accessibilityLabel="Close" onPress={onClose} />}
        {leading && <View style={styles.leading}>{leading}</View>}
        <View style={[styles.titles, !step && !textAction && !actions && styles.trailingTitles]}>
          {!!title && (
            <AppText
              role="heading"
              variant={subtitle ? 'bodyLarge' : 'titleLarge'}
              weight="600"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {title}
            </AppText>
          )}
          {!!subtitle && (
            <AppText
              variant={title ? 'labelMedium' : 'labelLarge'}
              color="foregroundMedium"
              numberOfLines={1}
              maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            >
              {subtitle}
            </AppText>
          )}
        </View>
        {step && (
          <AppText
            variant="labelMedium"
            color="foregroundLow"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.trailingText}
          >
            {`Step ${step.current} of ${step.total}`}
          </AppText>
        )}
        {textAction && (
          <TextLink
            {...textAction}
            variant="bodyMedium"
            maxFontSizeMultiplier={COMPACT_FONT_SCALE_LIMIT}
            style={styles.trailingText}
          />
        )}
        {actions}
      </View>
      {step && (
        <View style={styles.steps}>
          {Array.from({ length: step.total }, (_, index) => (
            <View key={index} style={[styles.step, index < step.current && styles.reachedStep]} />
          ))}
        </View>
      )}
      {children}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  tinted: { backgroundColor: colors.layer1 },
  divider: { borderBottomWidth: 1, borderBottomColor: colors.strokeDivider },
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    minHeight: 52,
    paddingLeft: 6,
    paddingRight: 6,
  },
  rowWithoutNavigation: { paddingLeft: 18 },
  leading: { marginRight: 8 },
  titles: { flex: 1 },
  trailingTitles: { marginRight: 10 },
  trailingText: { marginLeft: 8, marginRight: 10 },
  steps: {
    flexDirection: 'row',
    gap: 4,
    paddingHorizontal: spacing.screenMargin,
    paddingBottom: 6,
  },
  step: { ...corners.full, flex: 1, height: 3, backgroundColor: colors.strokeEmphasis },
  reachedStep: { backgroundColor: colors.actionFill },
}));
