import { Group, Select, TextInput, type ComboboxItem } from '@mantine/core';
import { LIMITS, listMentionCandidates, normalizeText, type DefectChanges } from '@project-documentation/domain';
import { useState, type ReactNode } from 'react';
import { useCompany } from '../../api/use-company';
import { defectText, desktopText } from '../../i18n/texts';
import { getAssigneeKey, indexAssignees, useDefects, useGetAssigneeName } from './defect-hooks';

interface DefectFieldsProps {
  projectId: string;
  value: DefectChanges;
  isReadOnly?: boolean;
  onChange: (changes: DefectChanges) => void;
}

export function DefectFields({
  projectId,
  value: { assignee, dueDate },
  isReadOnly,
  onChange,
}: DefectFieldsProps): ReactNode {
  const { users, groups } = useCompany();
  const getAssigneeName = useGetAssigneeName();
  const [searchText, setSearchText] = useState('');
  // A date input reports every intermediate value, such as the year 0002, so the date is saved when typing ends.
  const [typedDate, setTypedDate] = useState<string | null>(null);
  if (typedDate === (dueDate ?? '')) setTypedDate(null);
  const saveTypedDate = (): unknown => typedDate !== null && onChange({ dueDate: typedDate || null });
  const knownAssignees = [
    ...listMentionCandidates(users, groups).map(({ type, id }) => ({ type, id })),
    ...(useDefects(projectId).data ?? []).map(({ defect }) => defect?.assignee),
    assignee,
  ];
  // Any other typed name is offered as a new outside firm.
  const typedName = normalizeText(searchText);
  const isNewName = typedName !== '' && !knownAssignees.map(getAssigneeName).includes(typedName);
  const assigneesByKey = indexAssignees([...knownAssignees, isNewName ? { type: 'firm', name: typedName } : null]);
  const listOptions = (isFirm: boolean): ComboboxItem[] =>
    [...assigneesByKey].flatMap(([value, option]) =>
      (option.type === 'firm') === isFirm ? { value, label: getAssigneeName(option) } : [],
    );

  return (
    <Group align="start" gap={8} wrap="nowrap">
      <Select
        flex={1}
        searchable
        selectFirstOptionOnChange
        clearable
        readOnly={isReadOnly}
        label={defectText.assignee}
        placeholder={desktopText.assigneePlaceholder}
        maxLength={LIMITS.maxNameLength}
        data={[...listOptions(false), { group: defectText.outsideFirm, items: listOptions(true) }]}
        value={assignee ? getAssigneeKey(assignee) : null}
        onSearchChange={setSearchText}
        onChange={(key) => onChange({ assignee: assigneesByKey.get(key ?? '') ?? null })}
      />
      <TextInput
        type="date"
        w={140}
        readOnly={isReadOnly}
        label={defectText.dueDate}
        value={typedDate ?? dueDate ?? ''}
        onChange={(event) => setTypedDate(event.target.value)}
        onBlur={saveTypedDate}
        onKeyDown={(event) => event.key === 'Enter' && saveTypedDate()}
      />
    </Group>
  );
}
