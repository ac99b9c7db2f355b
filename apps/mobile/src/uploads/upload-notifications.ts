import { uploadTranslations } from '@project-documentation/translations/phone-uploads';
import type { AccountContext } from '../runtime/account-context';
import { buildAppLink } from '../runtime/app-links';

export function showUploadNotification(
  { dependencies, settings }: AccountContext,
  reason: 'failed' | 'interrupted' | 'captureRecovered' | 'captureLost',
): Promise<void> {
  const texts = uploadTranslations[settings.getLanguage()].notifications[reason];
  return dependencies.notifications.show({ id: `upload-${reason}`, ...texts, url: buildAppLink('uploads') });
}
