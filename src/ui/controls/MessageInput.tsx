import ArrowUp from 'lucide-react-native/icons/arrow-up';
import type { ReactNode } from 'react';
import { Pressable, View } from 'react-native';

import { corners, MIN_TARGET_SIZE, typography } from '../../theme';
import { Spinner } from '../display/Spinner';
import { triggerHaptic } from '../foundation/haptics';
import { Icon } from '../foundation/Icon';
import { createStyles } from '../foundation/ThemeProvider';
import { BaseInput, type BaseInputProps } from './BaseInput';
import { FormField } from './FormField';
import { PressableButton } from './PressableButton';

interface MessageInputProps extends Omit<BaseInputProps, 'style'> {
  value: string;
  /** Also the accessible name. */
  placeholder: string;
  onSend: () => void;
  /** The send button's accessible name, and its text when `showsSendLabel` is set. */
  sendLabel?: string;
  showsSendLabel?: boolean;
  busy?: boolean;
  error?: string;
  /** An icon button before the send button. */
  accessory?: ReactNode;
}

/** A growing text input with a send button, which is disabled while the text is blank. */
export function MessageInput({
  onSend,
  sendLabel = 'Send',
  showsSendLabel = false,
  busy = false,
  error,
  accessory,
  ...inputProps
}: MessageInputProps) {
  const styles = useStyles();
  const isBlank = inputProps.value.trim() === '';

  function handleSend() {
    triggerHaptic('submitAction');
    onSend();
  }

  return (
    <FormField error={error}>
      <View style={[styles.frame, !!error && styles.invalid]}>
        <BaseInput
          aria-label={inputProps.placeholder}
          multiline
          {...inputProps}
          style={styles.input}
        />
        {accessory}
        {showsSendLabel ? (
          <PressableButton
            compact
            label={sendLabel}
            disabled={isBlank}
            busy={busy}
            onPress={handleSend}
            style={styles.labelledSend}
          />
        ) : (
          <Pressable
            role="button"
            aria-label={sendLabel}
            aria-busy={busy}
            disabled={isBlank || busy}
            hitSlop={4}
            onPress={handleSend}
            style={({ pressed }) => [
              styles.send,
              isBlank && styles.disabled,
              pressed && styles.pressed,
            ]}
          >
            {busy ? (
              <Spinner color="actionForeground" />
            ) : (
              <Icon icon={ArrowUp} color={isBlank ? 'foregroundLow' : 'actionForeground'} />
            )}
          </Pressable>
        )}
      </View>
    </FormField>
  );
}

const useStyles = createStyles(({ colors }) => ({
  frame: {
    ...corners.large,
    flexDirection: 'row',
    alignItems: 'flex-end',
    padding: 4,
    paddingLeft: 14,
    borderWidth: 1,
    borderColor: colors.strokeEmphasis,
    backgroundColor: colors.layer1,
  },
  invalid: { borderColor: colors.statusOverdue },
  input: {
    flex: 1,
    minHeight: MIN_TARGET_SIZE,
    maxHeight: 128,
    paddingTop: 11,
    paddingBottom: 11,
    lineHeight: typography.bodyLarge.lineHeight,
  },
  labelledSend: { margin: 4 },
  send: {
    ...corners.full,
    width: 36,
    height: 36,
    margin: 4,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.actionFill,
  },
  disabled: { backgroundColor: colors.layer2 },
  pressed: { backgroundColor: colors.actionPressed },
}));
