import { useTranslation } from 'react-i18next';
import { Button } from './button';
import { Sheet } from './sheet';
import { Text } from './text';

/** Asks before doing something. Either answer closes it. */
export function ConfirmSheet({ title, message, confirmTitle, cancelTitle, isDestructive, onConfirm, onClose }) {
  const { t } = useTranslation();

  function confirm() {
    onClose();
    onConfirm();
  }

  const footer = (
    <>
      <Button title={cancelTitle ?? t('common:cancel')} onPress={onClose} />
      <Button title={confirmTitle} kind={isDestructive ? 'danger' : 'primary'} onPress={confirm} />
    </>
  );
  return (
    <Sheet title={title} footer={footer} onClose={onClose}>
      <Text>{message}</Text>
    </Sheet>
  );
}
