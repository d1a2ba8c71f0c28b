import { AppText } from './AppText';
import { Button } from './Button';
import { Dialog } from './Dialog';

interface ConfirmDialogProps {
  title: string;
  text: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
}

export function ConfirmDialog({
  title,
  text,
  confirmLabel,
  onConfirm,
  onClose,
}: ConfirmDialogProps) {
  function confirm() {
    onClose();
    onConfirm();
  }

  return (
    <Dialog
      title={title}
      onClose={onClose}
      confirm={<Button tone="red" label={confirmLabel} onPress={confirm} />}
    >
      <AppText>{text}</AppText>
    </Dialog>
  );
}
