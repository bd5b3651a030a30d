import { useState } from 'react';

import { ConfirmSheet } from './ConfirmSheet';
import { SheetFrame, type SheetContentProps } from './SheetFrame';
import { SheetPortal } from './SheetHost';

export interface ModalSheetProps extends SheetContentProps {
  visible: boolean;
  /** Must clear `visible` or unmount the sheet. */
  onClose: () => void;
  /** Asks for confirmation before closing, so that unsaved input is not lost. */
  isDirty?: boolean;
}

/**
 * A bottom sheet. Its content mounts on each opening and renders inside `UiProvider`, so it sees
 * only the context provided above that. A sheet opened later stacks over the earlier ones.
 */
export function ModalSheet({ visible, ...props }: ModalSheetProps) {
  return visible ? <OpenSheet {...props} /> : null;
}

function OpenSheet({ onClose, isDirty = false, ...content }: Omit<ModalSheetProps, 'visible'>) {
  const [isConfirmingDiscard, setIsConfirmingDiscard] = useState(false);
  return (
    <>
      <SheetPortal>
        <SheetFrame
          {...content}
          isDraggable={!isDirty}
          onRequestClose={isDirty ? () => setIsConfirmingDiscard(true) : onClose}
        />
      </SheetPortal>
      <ConfirmSheet
        visible={isConfirmingDiscard}
        title="Discard your changes?"
        message="What you entered hasn’t been saved."
        cancelLabel="Keep editing"
        confirmLabel="Discard"
        destructive
        onConfirm={onClose}
        onClose={() => setIsConfirmingDiscard(false)}
      />
    </>
  );
}
