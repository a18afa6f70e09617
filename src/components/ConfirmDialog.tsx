import type {PropsWithChildren, ReactElement} from 'react';
import {useText} from '../context/LanguageContext';
import {AppText} from './AppText';
import {Button} from './Button';
import {ButtonRow} from './ButtonRow';
import {Dialog} from './Dialog';

interface Props extends PropsWithChildren {
  visible: boolean;
  title: string;
  message?: string;
  confirmLabel: string;
  cancelLabel?: string;
  destructive?: boolean;
  onConfirm: () => void;
  onCancel: () => void;
}

/** Children, such as a field or an error, go between message and buttons. */
export function ConfirmDialog({
  visible,
  title,
  message,
  confirmLabel,
  cancelLabel,
  destructive = false,
  onConfirm,
  onCancel,
  children,
}: Props): ReactElement {
  const {common} = useText();
  return (
    <Dialog visible={visible} title={title} onDismiss={onCancel}>
      {message !== undefined && <AppText ink="secondary">{message}</AppText>}
      {children}
      <ButtonRow>
        <Button
          kind="neutral"
          label={cancelLabel ?? common.cancel}
          onPress={onCancel}
        />
        <Button
          testID="dialog-confirm"
          kind={destructive ? 'danger' : 'primary'}
          label={confirmLabel}
          onPress={onConfirm}
        />
      </ButtonRow>
    </Dialog>
  );
}
