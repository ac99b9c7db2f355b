import { describeError } from '@project-documentation/translations';
import { createContext, useCallback, useContext, useMemo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { useLanguage } from '../i18n/use-language';
import { Button } from './Button';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { Stack } from './Stack';
import { Text } from './Text';
import { ToastProvider, type ToastContent } from './Toast';

export interface MenuItem {
  label: string;
  description?: string;
  icon?: IconName;
  /** Marks the current value in a menu of choices. */
  isSelected?: boolean;
  isDestructive?: boolean;
  /** A rejected promise is shown as an error. */
  onPress: () => unknown;
}

interface Menu {
  title: string;
  /** False entries are skipped, so that an item can be written as `condition && item`. */
  items: (MenuItem | false)[];
}

interface Confirmation {
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
  /** A rejected promise is shown as an error. */
  onConfirm: () => unknown;
}

interface Dialogs {
  showMenu: (menu: Menu) => void;
  showConfirmation: (confirmation: Confirmation) => void;
  showSuccess: (message: string) => void;
  showWarning: (message: string) => void;
  showFailure: (message: string) => void;
  showError: (error: unknown) => void;
  /** Starts an action from an event handler, and shows its error if it fails. */
  runAction: (action: () => unknown) => void;
}

const DialogsContext = createContext<Dialogs | null>(null);

export function useDialogs(): Dialogs {
  const dialogs = useContext(DialogsContext);
  if (!dialogs) throw new Error('useDialogs requires a DialogProvider');
  return dialogs;
}

export function DialogProvider({ children }: { children: ReactNode }): ReactNode {
  const language = useLanguage();
  const [sheet, setSheet] = useState<Menu | Confirmation | null>(null);
  const [toast, setToast] = useState<ToastContent | null>(null);
  const closeToast = useCallback(() => setToast(null), []);

  const dialogs = useMemo((): Dialogs => {
    const showFailure = (message: string): void => setToast({ message, tone: 'danger' });
    const showError = (error: unknown): void => showFailure(describeError(error, language));
    const showSheet = (content: Menu | Confirmation): void => {
      Keyboard.dismiss();
      setSheet(content);
    };
    return {
      showMenu: showSheet,
      showConfirmation: showSheet,
      showSuccess: (message) => setToast({ message, tone: 'success' }),
      showWarning: (message) => setToast({ message, tone: 'warning' }),
      showFailure,
      showError,
      runAction: (action) => void new Promise((resolve) => resolve(action())).catch(showError),
    };
  }, [language]);

  const sheetProps: DialogSheetProps = {
    onClose: () => setSheet(null),
    onSelect: (action) => {
      setSheet(null);
      dialogs.runAction(action);
    },
  };

  return (
    <DialogsContext value={dialogs}>
      <ToastProvider content={toast} onClose={closeToast}>
        {children}
        {sheet && 'items' in sheet && <MenuSheet {...sheet} {...sheetProps} />}
        {sheet && 'onConfirm' in sheet && <ConfirmationSheet {...sheet} {...sheetProps} />}
      </ToastProvider>
    </DialogsContext>
  );
}

interface DialogSheetProps {
  onClose: () => void;
  onSelect: (action: () => unknown) => void;
}

function MenuSheet({ title, items, onClose, onSelect }: Menu & DialogSheetProps): ReactNode {
  return (
    <Sheet title={title} onClose={onClose}>
      {items.map(
        (item, index) =>
          item && (
            <Row
              key={index}
              title={item.label}
              subtitle={item.description}
              icon={item.icon}
              aria-selected={item.isSelected}
              trailing={item.isSelected && <Icon name="check" color="primary" />}
              color={item.isDestructive ? 'danger' : 'text'}
              onPress={() => onSelect(item.onPress)}
            />
          ),
      )}
    </Sheet>
  );
}

function ConfirmationSheet(props: Confirmation & DialogSheetProps): ReactNode {
  const { title, message, confirmLabel, isDestructive, onConfirm, onClose, onSelect } = props;
  const { t } = useTranslation();
  return (
    <Sheet title={title} onClose={onClose}>
      <Stack padding="lg" gap="lg">
        <Text selectable>{message}</Text>
        <Stack gap="sm">
          <Button
            label={confirmLabel}
            variant={isDestructive ? 'danger' : 'primary'}
            onPress={() => onSelect(onConfirm)}
          />
          <Button label={props.cancelLabel ?? t('cancel')} variant="plain" onPress={onClose} />
        </Stack>
      </Stack>
    </Sheet>
  );
}
