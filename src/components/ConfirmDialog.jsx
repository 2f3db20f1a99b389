import {useRef} from 'react';
import Dialog from './Dialog';

/**
 * A Dialog that calls `onConfirmed` or `onCancelled` once it has closed, when
 * iOS can present another dialog or the share sheet.
 */
export default function ConfirmDialog({
  confirmLabel,
  confirmVariant,
  onClose,
  onConfirmed,
  onCancelled,
  ...dialogProps
}) {
  const isConfirmed = useRef(false);

  const handleConfirm = () => {
    isConfirmed.current = true;
    onClose();
  };

  const handleClosed = () => {
    const reportChoice = isConfirmed.current ? onConfirmed : onCancelled;
    isConfirmed.current = false;
    reportChoice?.();
  };

  return (
    <Dialog
      {...dialogProps}
      action={{
        label: confirmLabel,
        variant: confirmVariant,
        onPress: handleConfirm,
      }}
      onClose={onClose}
      onClosed={handleClosed}
    />
  );
}
