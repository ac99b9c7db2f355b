import { buildInviteLink, type CreatedInvite } from '@project-documentation/domain';
import { formatDateTime } from '@project-documentation/translations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../../i18n/use-language';
import { useDependencies, useManifest } from '../../../runtime/hooks';
import { useAccount } from '../../../runtime/runtime-context';
import { Banner, Button, FormScreen, Inline, Panel, Text, useCopyText, useDialogs } from '../../../ui';
import { QrCode } from './QrCode';

export function InviteCode({ invite, onNext }: { invite: CreatedInvite; onNext: () => void }): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const language = useLanguage();
  const { shareSheet } = useDependencies();
  const { runAction } = useDialogs();
  const copyText = useCopyText();
  const serverUrl = useAccount().client.baseUrl;
  const shareText = t('invites.shareText', {
    company: useManifest()?.company.name,
    server: serverUrl,
    code: invite.code,
  });
  return (
    <FormScreen footer={<Button label={t('invites.another')} variant="secondary" onPress={onNext} />}>
      {invite.mailState === 'queued' && (
        <Banner tone="success" message={t('invites.mailQueued', { email: invite.email })} />
      )}
      {invite.mailState === 'not_configured' && <Banner tone="warning" message={t('invites.mailNotConfigured')} />}
      <Panel>
        <QrCode text={buildInviteLink(serverUrl, invite.code)} label={t('invites.qrCode')} />
        <Text variant="title" align="center" selectable>
          {invite.code}
        </Text>
        <Text variant="secondary" align="center">
          {t('invites.instructions', { date: formatDateTime(invite.expiresAt, language) })}
        </Text>
        <Inline wrap>
          <Button label={t('common:copy')} icon="copy" variant="secondary" fill onPress={() => copyText(invite.code)} />
          <Button
            label={t('common:share')}
            icon="share-2"
            fill
            onPress={() => runAction(() => shareSheet.shareText(shareText))}
          />
        </Inline>
      </Panel>
    </FormScreen>
  );
}
