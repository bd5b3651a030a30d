import Check from 'lucide-react-native/icons/check';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { corners } from '../../theme';
import { AppText } from '../foundation/AppText';
import { FirstLineIcon } from '../foundation/FirstLineIcon';
import { createStyles } from '../foundation/ThemeProvider';
import { useAnnouncement } from '../foundation/useAnnouncement';

export interface FormFieldProps {
  label?: string;
  /** Replaces `hint` while it is set. */
  error?: string;
  hint?: string;
  /** Shows a check beside `hint`, for a requirement that the value meets. */
  isHintSatisfied?: boolean;
  style?: StyleProp<ViewStyle>;
  children: ReactNode;
}

/** Places a label above a control and its error or hint below. */
export function FormField({
  label,
  error,
  hint,
  isHintSatisfied,
  style,
  children,
}: FormFieldProps) {
  useAnnouncement(error);
  return (
    <View style={[styles.field, style]}>
      {!!label && (
        <AppText variant="labelLarge" weight="500" color="foregroundMedium">
          {label}
        </AppText>
      )}
      {children}
      {!!error && (
        <View accessible role="alert" style={styles.message}>
          <FirstLineIcon icon={CircleAlert} size={14} color="statusOverdue" />
          <AppText variant="labelLarge" color="statusOverdue" style={styles.messageText}>
            {error}
          </AppText>
        </View>
      )}
      {!error && !!hint && (
        <View style={styles.message}>
          {isHintSatisfied && <FirstLineIcon icon={Check} size={14} color="statusDone" />}
          <AppText variant="labelLarge" color="foregroundMedium" style={styles.messageText}>
            {hint}
          </AppText>
        </View>
      )}
    </View>
  );
}

/** The frame shared by text fields and picker fields. */
export const useFieldFrameStyles = createStyles(({ colors }) => ({
  frame: {
    ...corners.extraSmall,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 8,
    minHeight: 48,
    paddingLeft: 12,
    borderWidth: 1,
    borderColor: colors.strokeEmphasis,
    backgroundColor: colors.layer2,
  },
  focused: { borderColor: colors.selection },
  invalid: { borderColor: colors.statusOverdue },
  pressed: { backgroundColor: colors.layerPressed },
}));

const styles = StyleSheet.create({
  field: { gap: 6 },
  message: { flexDirection: 'row', gap: 6 },
  messageText: { flex: 1 },
});
