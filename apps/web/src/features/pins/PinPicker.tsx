import { buildEditorPins } from '@project-documentation/document-editor';
import type { EditorHandle } from '@project-documentation/document-editor/view';
import { routes, type Memo } from '@project-documentation/domain';
import { UploadIcon } from 'lucide-react';
import { useRef, useState, type ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { commonText, desktopText, planText } from '../../i18n/texts';
import { useUrlParameters } from '../../navigation/use-url-parameters';
import { ActionButton } from '../../ui/buttons';
import { FullScreenView } from '../../ui/FullScreenView';
import { EmptyState, QueryView } from '../../ui/states';
import { DocumentCanvas } from '../documents/DocumentCanvas';
import { updateMemo } from '../memos/memo-actions';

export function PinPicker({ memo, planMemoId }: { memo: Memo; planMemoId: string }): ReactNode {
  const { openMemo } = useUrlParameters();
  const editorRef = useRef<EditorHandle>(null);
  const planQuery = useApiQuery(routes.getMemo, { params: { id: planMemoId } });
  const [pin, setPin] = useState(memo.pin?.planMemoId === planMemoId ? memo.pin : null);
  const closePicker = (): void => openMemo(memo.id);
  return (
    <FullScreenView
      title={desktopText.pickPoint}
      actions={
        <ActionButton variant="filled" disabled={!pin} action={() => updateMemo(memo.id, { pin }).then(closePicker)}>
          {commonText.save}
        </ActionButton>
      }
      onClose={closePicker}
    >
      <QueryView query={planQuery}>
        {({ versions }) =>
          versions.length === 0 ? (
            <EmptyState icon={UploadIcon} title={planText.noFileYet} />
          ) : (
            <DocumentCanvas
              editorRef={editorRef}
              versions={versions}
              state={{ tool: 'point', pins: buildEditorPins([{ ...memo, pin }]) }}
              onEvent={(event) => event.type === 'point-picked' && setPin({ planMemoId, ...event.point })}
            />
          )
        }
      </QueryView>
    </FullScreenView>
  );
}
