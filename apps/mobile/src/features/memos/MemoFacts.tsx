import { buildAutoTags } from '@project-documentation/domain';
import { formatCaptureTime, formatDateTime, formatFileSize, formatPosition } from '@project-documentation/translations';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useLanguage } from '../../i18n/use-language';
import { toFolderTarget, useOpenTarget } from '../../navigation/actions';
import { FactGrid, joinDetails, Row, Section } from '../../ui';
import { usePeople } from '../people/use-people';
import type { MemoContext } from './memo-context';

export function MemoFacts({ context: { memo, project, folder } }: { context: MemoContext }): ReactNode {
  const { t } = useTranslation(['memos', 'common']);
  const language = useLanguage();
  const { getName } = usePeople();
  const openTarget = useOpenTarget();
  const { lat, lng } = memo;
  const version = memo.versions.at(-1);
  const autoTags = buildAutoTags({ ...memo, kind: t(`common:kinds.${memo.kind}`) }, project.name);
  return (
    <Section title={t('details.title')}>
      <FactGrid
        facts={[
          { label: t('details.author'), value: getName(memo.createdBy) },
          { label: t('details.created'), value: formatDateTime(memo.createdAt, language) },
          {
            label: t('details.captured'),
            value: version?.capturedAt && formatCaptureTime(version.capturedAt, language),
          },
          { label: t('details.position'), value: lat === null || lng === null ? null : formatPosition({ lat, lng }) },
          { label: t('details.size'), value: version?.sizeBytes ? formatFileSize(version.sizeBytes, language) : null },
          { label: t('details.version'), value: version && String(version.number) },
          { label: t('details.file'), value: version?.fileName, isWide: true },
          { label: t('details.autoTags'), value: joinDetails(autoTags), isWide: true },
        ]}
      />
      <Row
        icon="folder"
        title={folder.path}
        subtitle={project.name}
        onPress={() => openTarget(toFolderTarget(folder.id))}
      />
    </Section>
  );
}
