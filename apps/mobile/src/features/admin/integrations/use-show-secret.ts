import { useTranslation } from 'react-i18next';
import { useCopyText, useDialogs } from '../../../ui';

/** Shows a key or secret that the server returns only once. */
export function useShowSecret(): (title: string, secret: string) => void {
  const { t } = useTranslation(['admin', 'common']);
  const { showConfirmation } = useDialogs();
  const copyText = useCopyText();
  return (title, secret) =>
    showConfirmation({
      title,
      message: `${t('shownOnce')}\n\n${secret}`,
      confirmLabel: t('common:copy'),
      cancelLabel: t('common:close'),
      onConfirm: () => copyText(secret),
    });
}
