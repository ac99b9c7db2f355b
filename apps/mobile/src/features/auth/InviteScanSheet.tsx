import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { parseAppLink, type InviteLink } from '../../navigation/parse-app-link';
import { Banner, Sheet } from '../../ui';
import { QrScanner } from '../scan/QrScanner';

export function InviteScanSheet({
  onScan,
  onClose,
}: {
  onScan: (invite: InviteLink) => void;
  onClose: () => void;
}): ReactNode {
  const { t } = useTranslation('accounts');
  const [hasUnknownCode, setHasUnknownCode] = useState(false);

  function handleScan(code: string): void {
    const link = parseAppLink(code);
    if (link?.type === 'invite') onScan(link.invite);
    else setHasUnknownCode(true);
  }

  return (
    <Sheet title={t('scanInvite')} isFullHeight onClose={onClose}>
      {hasUnknownCode && <Banner tone="warning" message={t('notAnInvite')} />}
      <QrScanner onScan={handleScan} />
    </Sheet>
  );
}
