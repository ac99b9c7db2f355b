import { Button, Group, Input } from '@mantine/core';
import { routes, toggleItem, type FormField } from '@project-documentation/domain';
import { ImageIcon } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { useApiQuery } from '../../api/queries';
import { commonText, formText } from '../../i18n/texts';
import { MemoPicker } from '../memos/MemoPicker';
import { Thumbnail } from '../memos/Thumbnail';

export function ChosenPhoto({ memoId }: { memoId: string }): ReactNode {
  const memo = useApiQuery(routes.getMemo, { params: { id: memoId } }).data;
  return <Thumbnail memo={{ kind: 'photo', currentVersion: memo?.versions.at(-1) ?? null }} width={96} height={72} />;
}

interface PhotoInputProps {
  field: FormField;
  /** Undefined in a template's preview, which has no photos to choose from. */
  projectId: string | undefined;
  memoIds: string[];
  onChange: (memoIds: string[]) => void;
}

export function PhotoInput({ field, projectId, memoIds, onChange }: PhotoInputProps): ReactNode {
  const [isChoosing, setIsChoosing] = useState(false);
  return (
    <Input.Wrapper label={field.label} labelElement="div" withAsterisk={field.required}>
      <Group gap={8} mb={8}>
        {memoIds.map((memoId) => (
          <ChosenPhoto key={memoId} memoId={memoId} />
        ))}
        <Button
          variant="default"
          leftSection={<ImageIcon size={16} />}
          disabled={!projectId}
          aria-expanded={isChoosing}
          onClick={() => setIsChoosing(!isChoosing)}
        >
          {isChoosing ? commonText.done : formText.choosePhotos}
        </Button>
      </Group>
      {isChoosing && projectId && (
        <MemoPicker
          projectId={projectId}
          kind="photo"
          emptyTitle={formText.noPhotos}
          selectedIds={memoIds}
          onSelect={(memoId) => onChange(toggleItem(memoIds, memoId))}
        />
      )}
    </Input.Wrapper>
  );
}
