import { MultiSelect, TextInput } from '@mantine/core';
import { groupFieldsSchema, routes, type Group, type GroupFields } from '@project-documentation/domain';
import { UsersIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { sendChange } from '../../api/invalidation';
import { useCompany } from '../../api/use-company';
import { formatCount } from '../../i18n/language';
import { adminText, commonText } from '../../i18n/texts';
import { closeDialog, openDialog } from '../../ui/dialogs';
import { listEntityOptions } from '../../ui/inputs';
import { SchemaForm } from '../../ui/SchemaForm';
import { EntityListPage } from './EntityListPage';

function GroupForm({ group }: { group?: Group }): ReactNode {
  const users = useCompany().users.filter(({ id, active }) => active || group?.memberIds.includes(id));
  const saveGroup = (body: GroupFields): Promise<unknown> =>
    group
      ? sendChange(routes.updateGroup, { params: { id: group.id }, body })
      : sendChange(routes.createGroup, { body });
  return (
    <SchemaForm
      schema={groupFieldsSchema}
      initialValues={{ name: '', memberIds: [], ...group }}
      onSubmit={(body) => saveGroup(body).then(closeDialog)}
    >
      {(form) => (
        <>
          <TextInput data-autofocus label={commonText.name} {...form.getInputProps('name')} />
          <MultiSelect
            searchable
            label={adminText.groups.members}
            data={listEntityOptions(users)}
            {...form.getInputProps('memberIds')}
          />
        </>
      )}
    </SchemaForm>
  );
}

export function GroupsPage(): ReactNode {
  const { groups, getName } = useCompany();
  const text = adminText.groups;
  return (
    <EntityListPage
      {...text}
      icon={UsersIcon}
      addLabel={text.new}
      entities={groups}
      deleteRoute={routes.deleteGroup}
      describeEntity={({ memberIds }) => [
        formatCount(commonText, 'memberCount', memberIds.length),
        memberIds.map(getName).join(', '),
      ]}
      onEdit={(group) => openDialog(text.group, <GroupForm group={group} />)}
    />
  );
}
