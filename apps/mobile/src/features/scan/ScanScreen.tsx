import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerQuery } from '../../api/use-server-query';
import { useOpenTarget } from '../../navigation/actions';
import { useDependencies } from '../../runtime/hooks';
import { useAccount } from '../../runtime/runtime-context';
import { EmptyState, ErrorState, Header, LoadingState } from '../../ui';
import { QrScanner } from './QrScanner';
import { resolveQrCode } from './resolve-qr-code';

const FAILURE_TEXTS = {
  'no-access': { icon: 'lock', title: 'common:noAccess', message: 'projects:folder.noAccessMessage' },
  'not-recognised': { icon: 'qr-code', title: 'scan.notRecognised', message: 'scan.notRecognisedMessage' },
  offline: { icon: 'cloud-off', title: 'scan.notRecognised', message: 'scan.offlineMessage' },
} as const;

export function ScanScreen(): ReactNode {
  const { t } = useTranslation();
  // Only one camera view can be active, so the scanner is unmounted while another screen is shown.
  const isFocused = useIsFocused();
  return (
    <>
      <Header title={t('tabs.scan')} />
      {isFocused && <LabelScanner />}
    </>
  );
}

function LabelScanner(): ReactNode {
  const { t } = useTranslation(['home', 'projects', 'common']);
  const account = useAccount();
  const { haptics } = useDependencies();
  const openTarget = useOpenTarget();
  const [code, setCode] = useState<string | null>(null);
  const query = useServerQuery({
    key: ['qrCode', code],
    fetch: () => resolveQrCode(account, code ?? ''),
    enabled: code !== null,
  });
  const result = query.data;

  useEffect(() => {
    if (result) haptics.play(typeof result === 'string' ? 'error' : 'success');
    if (typeof result === 'object') openTarget(result);
  }, [result, haptics, openTarget]);

  if (query.error) return <ErrorState error={query.error} onRetry={() => setCode(null)} />;
  if (typeof result === 'string') {
    const { icon, title, message } = FAILURE_TEXTS[result];
    return (
      <EmptyState
        icon={icon}
        title={t(title)}
        message={t(message)}
        action={{ label: t('scan.again'), onPress: () => setCode(null) }}
      />
    );
  }
  if (code !== null) return <LoadingState />;
  return <QrScanner hint={t('scan.hint')} onScan={setCode} />;
}
