import { useTranslation } from 'react-i18next';
import { useDependencies } from '../runtime/hooks';
import { useDialogs } from './Dialogs';

export function useCopyText(): (text: string) => void {
  const { t } = useTranslation();
  const { clipboard } = useDependencies();
  const { runAction, showSuccess } = useDialogs();
  return (text) => runAction(() => clipboard.copyText(text).then(() => showSuccess(t('copied'))));
}
