import { ConfirmSheet } from '../../ui';

interface RemovalSheetProps {
  displayNames: string[];
  /** Called after `onClose`. */
  onConfirm(): void;
  onClose(): void;
}

export function RemovalSheet({ displayNames, onConfirm, onClose }: RemovalSheetProps) {
  const isSingle = displayNames.length === 1;
  return (
    <ConfirmSheet
      visible
      destructive
      title={`Remove ${isSingle ? displayNames[0] : `${displayNames.length} members`}?`}
      message={`${isSingle ? 'They' : displayNames.join(', ')} will lose access right away, and their open tasks become unassigned. Any invite link you shared stops working.`}
      confirmLabel="Remove"
      onClose={onClose}
      onConfirm={() => {
        onClose();
        onConfirm();
      }}
    />
  );
}
