import { Box } from '@mantine/core';
import type { ReactNode } from 'react';
import { commonText } from '../../i18n/texts';
import { useUrlParameters } from '../../navigation/use-url-parameters';
import { FullScreenView } from '../../ui/FullScreenView';
import { EmptyState } from '../../ui/states';
import { DocumentViewer } from '../documents/DocumentViewer';
import { ExistingFormView } from '../forms/form-views';
import { PinPicker } from '../pins/PinPicker';
import { isViewableDocument, type MemoContext } from './memo-context';
import { MemoPreview } from './MemoPreview';
import { MemoStepButtons } from './MemoStepButtons';
import { KIND_ICONS } from './Thumbnail';

/** The view that the URL parameter `view` puts over the whole window. */
export function MemoOverlay(context: MemoContext): ReactNode {
  const { memo } = context;
  const { parameters, openMemo } = useUrlParameters();
  const version = memo.versions.find(({ id }) => id === parameters.version) ?? memo.versions.at(-1);

  if (parameters.view === 'pin' && parameters.plan) return <PinPicker memo={memo} planMemoId={parameters.plan} />;
  if (parameters.view === 'form') return <ExistingFormView {...context} />;
  if (version && isViewableDocument(version))
    return <DocumentViewer key={parameters.version} {...context} version={version} />;
  return (
    <FullScreenView title={memo.title} actions={<MemoStepButtons handlesArrowKeys />} onClose={() => openMemo(memo.id)}>
      <Box m="auto" w={720}>
        <MemoPreview memo={memo} />
        <EmptyState icon={KIND_ICONS[memo.kind]} title={commonText.kinds[memo.kind]} message={memo.description} />
      </Box>
    </FullScreenView>
  );
}
