import { fetchAllPages } from '@project-documentation/api-client';
import { getLocalDate, routes, type ShareLink } from '@project-documentation/domain';
import { formatDate } from '@project-documentation/translations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSendRequest } from '../../api/use-send-request';
import { useServerQuery } from '../../api/use-server-query';
import { useDates } from '../../i18n/use-dates';
import { useLanguage } from '../../i18n/use-language';
import type { ScreenProps } from '../../navigation/params';
import { useDependencies } from '../../runtime/hooks';
import { IconButton, joinDetails, PendingState, Row, Section, SheetScreen, useCopyText, useDialogs } from '../../ui';
import { usePeople } from '../people/use-people';
import { ShareLinkForm } from './ShareLinkForm';

export function ShareLinksScreen({ route }: ScreenProps<'ShareLinks'>): ReactNode {
  const { t } = useTranslation('access');
  const { target, name } = route.params;
  const query = useServerQuery({
    key: ['shareLinks', target],
    fetch: (client) =>
      fetchAllPages((page) => client.request(routes.listShareLinks, { query: { ...page, ...target } })),
  });
  const links = query.data;
  return (
    <SheetScreen title={t('share.titleFor', { name })}>
      {links ? <ShareLinkForm target={target} /> : <PendingState query={query} />}
      {links && links.length > 0 && (
        <Section title={t('share.links')}>
          {links.map((link) => (
            <ShareLinkRow key={link.id} link={link} />
          ))}
        </Section>
      )}
    </SheetScreen>
  );
}

function ShareLinkRow({ link }: { link: ShareLink }): ReactNode {
  const { t } = useTranslation(['access', 'common']);
  const language = useLanguage();
  const { clock, shareSheet } = useDependencies();
  const { timeZone, formatTime } = useDates();
  const { getName } = usePeople();
  const { runAction, showMenu, showConfirmation } = useDialogs();
  const sendRequest = useSendRequest();
  const copyText = useCopyText();
  const subtitle = joinDetails([getName(link.createdBy), formatTime(link.createdAt)]);
  const isExpired = link.expiresAt !== null && Date.parse(link.expiresAt) < clock.getTime();
  if (link.revoked || isExpired)
    return (
      <Row
        icon="lock"
        color="textMuted"
        title={t(link.revoked ? 'share.revoked' : 'share.expired')}
        subtitle={subtitle}
      />
    );

  const title = link.expiresAt
    ? t('share.validUntil', { date: formatDate(getLocalDate(link.expiresAt, timeZone), language) })
    : t('share.noExpiry');

  function confirmRevocation(): void {
    showConfirmation({
      title: t('share.revoke'),
      message: t('share.revokeMessage'),
      confirmLabel: t('share.revoke'),
      isDestructive: true,
      onConfirm: () => sendRequest(routes.revokeShareLink, { params: { id: link.id } }),
    });
  }

  function openMenu(): void {
    showMenu({
      title,
      items: [
        { label: t('share.copy'), icon: 'copy', onPress: () => copyText(link.url) },
        { label: t('share.revoke'), icon: 'x', isDestructive: true, onPress: confirmRevocation },
      ],
    });
  }

  const buttons = (
    <>
      <IconButton
        icon="share-2"
        label={t('common:share')}
        onPress={() => runAction(() => shareSheet.shareText(link.url))}
      />
      <IconButton icon="ellipsis" label={t('common:moreFor', { name: title })} onPress={openMenu} />
    </>
  );
  return <Row icon="link" title={title} subtitle={subtitle} accessory={buttons} />;
}
