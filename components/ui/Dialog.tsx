// Asks before something that can't be undone. The safe answer is always there.
import { Button, type ButtonProps } from './Button';
import { Sheet, type SheetProps } from './Sheet';
import { Text } from './Text';

interface Props extends Omit<SheetProps, 'footer'> {
  message: string;
  confirm: ButtonProps;
  cancelLabel?: string;
}

export function Dialog({ message, confirm, cancelLabel = 'Cancel', children, ...sheet }: Props) {
  return (
    <Sheet {...sheet}>
      <Text>{message}</Text>
      {children}
      <Button {...confirm} />
      <Button label={cancelLabel} look="quiet" accent="muted" onPress={sheet.onClose} />
    </Sheet>
  );
}
