import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useDates } from '../../i18n/use-dates';
import { useOpenMemo } from '../../navigation/actions';
import { Badge, Banner, Inline, joinDetails, Panel, Stack, Text } from '../../ui';
import { DefectBadge } from '../defects/DefectBadge';
import { DefectSection, RepairedDefectSection } from '../defects/DefectSection';
import { PlanExcerpt } from '../documents/PlanExcerpt';
import { FormAnswersSection } from '../forms/FormAnswersSection';
import { usePeople } from '../people/use-people';
import { DocumentActions } from './DocumentActions';
import type { MemoContext } from './memo-context';
import { MemoPreview } from './MemoPreview';

/** Everything above the checklist and the comments. */
export function MemoContent({ context }: { context: MemoContext }): ReactNode {
  const { t } = useTranslation('memos');
  const { memo, card } = context;
  const { conflictOfMemoId, pin } = memo;
  const { getName } = usePeople();
  const { formatTime } = useDates();
  const openMemo = useOpenMemo();
  return (
    <>
      {memo.awaitingUpload && <Banner icon="cloud-upload" message={t('uploading')} />}
      {conflictOfMemoId && (
        <Banner
          tone="warning"
          message={t('conflictCopy')}
          action={{ label: t('openOriginal'), onPress: () => openMemo(conflictOfMemoId) }}
        />
      )}
      {!memo.formTemplateVersionId && <MemoPreview memo={memo} card={card} />}
      <Panel>
        <Stack gap="xs">
          <Text role="heading" variant="heading" selectable>
            {memo.title}
          </Text>
          <Text variant="secondary">{joinDetails([getName(memo.createdBy), formatTime(memo.createdAt)])}</Text>
        </Stack>
        {memo.description !== '' && <Text selectable>{memo.description}</Text>}
        {(memo.defect !== null || memo.tags.length > 0) && (
          <Inline gap="xs" wrap>
            {memo.defect && <DefectBadge defect={memo.defect} />}
            {memo.tags.map((tag) => (
              <Badge key={tag} icon="tag" label={tag} />
            ))}
          </Inline>
        )}
        <DocumentActions context={context} />
      </Panel>
      {card.currentVersion?.signed && <Banner tone="success" icon="signature" message={t('signedNotice')} />}
      {memo.defect && <DefectSection context={context} defect={memo.defect} />}
      {memo.repairOfMemoId && <RepairedDefectSection defectMemoId={memo.repairOfMemoId} />}
      {pin && <PlanExcerpt card={card} pin={pin} />}
      {memo.formTemplateVersionId && <FormAnswersSection memo={memo} />}
    </>
  );
}
