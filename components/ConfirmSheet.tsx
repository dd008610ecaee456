import { useTranslation } from '@/lib/i18n/useTranslation';

import { Button } from './Button';
import { Sheet } from './Sheet';
import { useSheet } from './SheetContext';
import { Text } from './Text';

type ConfirmButtonsProps = {
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** Called after the sheet has closed, so it may navigate. */
  onConfirm: () => void;
};

type ConfirmSheetProps = ConfirmButtonsProps & {
  title: string;
  message: string;
  /** See `Sheet`. */
  onClose?: () => void;
};

function ConfirmButtons({
  confirmLabel,
  cancelLabel,
  isDestructive = false,
  onConfirm,
}: ConfirmButtonsProps) {
  const { t } = useTranslation();
  const { closeSheet } = useSheet();

  return (
    <>
      <Button
        label={confirmLabel}
        variant={isDestructive ? 'danger' : 'primary'}
        onPress={() => closeSheet(onConfirm)}
      />
      <Button
        label={cancelLabel ?? t('common.cancel')}
        variant="ghost"
        onPress={() => closeSheet()}
      />
    </>
  );
}

export function ConfirmSheet({ title, message, onClose, ...buttonsProps }: ConfirmSheetProps) {
  return (
    <Sheet title={title} onClose={onClose} footer={<ConfirmButtons {...buttonsProps} />}>
      <Text color="foreground-muted">{message}</Text>
    </Sheet>
  );
}
