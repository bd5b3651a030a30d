import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { ButtonRow } from '../controls/ButtonRow';
import { PressableButton } from '../controls/PressableButton';
import { AppText } from '../foundation/AppText';
import { triggerHaptic } from '../foundation/haptics';
import { SheetFrame } from './SheetFrame';
import { SheetPortal } from './SheetHost';

interface ConfirmSheetProps {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  /** Shows a spinner on the confirm button and keeps the sheet open. */
  busy?: boolean;
  confirmDisabled?: boolean;
  error?: string | false;
  /** The sheet stays open until the caller clears `visible`, so it can show `busy` and `error`. */
  onConfirm: () => void;
  onClose: () => void;
  children?: ReactNode;
}

export function ConfirmSheet({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel = 'Cancel',
  destructive = false,
  busy = false,
  confirmDisabled,
  error,
  onConfirm,
  onClose,
  children,
}: ConfirmSheetProps) {
  if (!visible) return null;

  const footer = (
    <ButtonRow>
      <PressableButton variant="tonal" label={cancelLabel} disabled={busy} onPress={onClose} />
      <PressableButton
        variant={destructive ? 'destructive' : 'filled'}
        label={confirmLabel}
        busy={busy}
        disabled={confirmDisabled}
        onPress={() => {
          triggerHaptic(destructive ? 'destructiveAction' : 'submitAction');
          onConfirm();
        }}
      />
    </ButtonRow>
  );

  return (
    <SheetPortal>
      <SheetFrame
        title={title}
        footer={footer}
        error={error}
        isDraggable={!busy}
        onRequestClose={() => {
          if (!busy) onClose();
        }}
      >
        {!!message && (
          <AppText color="foregroundMedium" style={styles.message}>
            {message}
          </AppText>
        )}
        {children}
      </SheetFrame>
    </SheetPortal>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: 4 },
});
