import type { MemoVersion } from '@project-documentation/domain';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import type { DisplayedMemo } from '../../memos/displayed-memo';
import { Badge, Chevron, Inline, joinDetails, Row, Section } from '../../ui';
import { usePeople } from '../people/use-people';
import { needsDocumentViewer } from './needs-document-viewer';

export function VersionList({ memo }: { memo: DisplayedMemo }): ReactNode {
  const { t } = useTranslation('memos');
  const navigation = useNavigation();
  const { getName } = usePeople();
  const { formatTime } = useDates();
  if (memo.versions.length === 0) return null;

  function openVersion(version: MemoVersion): void {
    const params = { memoId: memo.id, versionId: version.id };
    if (needsDocumentViewer(memo, version)) navigation.navigate('DocumentEditor', { ...params, mode: 'view' });
    else navigation.navigate('Version', params);
  }

  return (
    <Section title={t('versions.title')}>
      {[...memo.versions].reverse().map((version) => {
        const isPending = memo.pendingIds.includes(version.id);
        // The server renders a digital form, so its pending version has no file yet.
        const hasFile = !(isPending && memo.formTemplateVersionId);
        return (
          <Row
            key={version.id}
            title={t('versions.numbered', { number: version.number })}
            subtitle={joinDetails([
              getName(version.createdBy),
              isPending ? t('notSent') : formatTime(version.createdAt),
            ])}
            trailing={
              <Inline>
                {version.signed && <Badge tone="success" icon="signature" label={t('signed')} />}
                {hasFile && <Chevron />}
              </Inline>
            }
            onPress={hasFile ? () => openVersion(version) : undefined}
          />
        );
      })}
    </Section>
  );
}
