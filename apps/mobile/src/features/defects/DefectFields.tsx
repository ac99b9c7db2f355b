import { nameSchema, type Assignee, type Defect } from '@project-documentation/domain';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, DateField, PickerField, Row, TextPromptSheet } from '../../ui';
import { PrincipalPickerSheet } from '../people/PrincipalPickerSheet';
import { useDefects, useGetAssigneeName } from './defect-hooks';

export type DefectAssignment = Pick<Defect, 'assignee' | 'dueDate'>;

interface DefectFieldsProps {
  projectId: string;
  value: DefectAssignment;
  /** Receives only the field that changed. */
  onChange: (changes: Partial<DefectAssignment>) => void;
}

/** Who is responsible for a defect, and by when. */
export function DefectFields({ projectId, value, onChange }: DefectFieldsProps): ReactNode {
  const { t } = useTranslation(['defects', 'common']);
  const getAssigneeName = useGetAssigneeName();
  const [sheetName, setSheetName] = useState<'assignee' | 'firm' | null>(null);
  const defects = useDefects(projectId).data ?? [];
  const firmNames = new Set(
    defects.flatMap(({ defect: { assignee } }) => (assignee?.type === 'firm' ? assignee.name : [])),
  );
  const closeSheet = (): void => setSheetName(null);

  function setAssignee(assignee: Assignee | null): void {
    closeSheet();
    onChange({ assignee });
  }

  return (
    <>
      <PickerField
        label={t('assignee')}
        valueLabel={value.assignee ? getAssigneeName(value.assignee) : undefined}
        placeholder={t('common:choose')}
        onClear={() => setAssignee(null)}
        onPress={() => setSheetName('assignee')}
      />
      <DateField label={t('dueDate')} value={value.dueDate} onChange={(dueDate) => onChange({ dueDate })} />
      {sheetName === 'assignee' && (
        <PrincipalPickerSheet
          title={t('assignee')}
          onSelect={({ type, id }) => setAssignee({ type, id })}
          onClose={closeSheet}
        >
          <>
            <Row
              leading={<Avatar name="" icon="plus" />}
              title={t('outsideFirm')}
              color="primary"
              onPress={() => setSheetName('firm')}
            />
            {[...firmNames].map((name) => (
              <Row
                key={name}
                leading={<Avatar name={name} icon="building-2" />}
                title={name}
                color="text"
                onPress={() => setAssignee({ type: 'firm', name })}
              />
            ))}
          </>
        </PrincipalPickerSheet>
      )}
      {sheetName === 'firm' && (
        <TextPromptSheet
          title={t('outsideFirm')}
          label={t('firmName')}
          schema={nameSchema}
          onSubmit={(name) => setAssignee({ type: 'firm', name })}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
