import { groupFieldsSchema, routes, toggleItem } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useEntityId, useSendRequest } from '../../../api/use-send-request';
import type { ScreenProps } from '../../../navigation/params';
import {
  Avatar,
  ChoiceRow,
  FormScreen,
  FormTextField,
  Header,
  Panel,
  Section,
  SubmitButton,
  useEditorForm,
} from '../../../ui';
import { usePeople } from '../../people/use-people';
import { DeleteSection } from '../DeleteSection';

export function GroupEditorScreen({ route }: ScreenProps<'GroupEditor'>): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const group = route.params?.group;
  const id = useEntityId(group);
  const { users } = usePeople();
  const sendRequest = useSendRequest();
  const form = useEditorForm({
    schema: groupFieldsSchema,
    defaultValues: { name: group?.name ?? '', memberIds: group?.memberIds ?? [] },
    inputByErrorCode: { name_taken: 'name' },
    onSubmit: (body) =>
      group
        ? sendRequest(routes.updateGroup, { params: { id }, body })
        : sendRequest(routes.createGroup, { body: { ...body, id } }),
  });
  const { value: memberIds, onChange } = useController({ control: form.control, name: 'memberIds' }).field;
  return (
    <FormScreen footer={<SubmitButton form={form} label={t('common:save')} />}>
      <Header title={t(group ? 'groups.group' : 'groups.new')} />
      <Panel>
        <FormTextField form={form} name="name" label={t('common:name')} />
      </Panel>
      <Section title={t('groups.members')}>
        {users
          .filter((user) => user.active || group?.memberIds.includes(user.id))
          .map((user) => (
            <ChoiceRow
              key={user.id}
              role="checkbox"
              leading={<Avatar name={user.displayName} />}
              title={user.displayName}
              subtitle={user.active ? undefined : t('users.deactivated')}
              isChecked={memberIds.includes(user.id)}
              onPress={() => onChange(toggleItem(memberIds, user.id))}
            />
          ))}
      </Section>
      {group && (
        <DeleteSection
          name={group.name}
          message={t('groups.deleteMessage')}
          onConfirm={() => sendRequest(routes.deleteGroup, { params: { id } }).then(form.closeScreen)}
        />
      )}
    </FormScreen>
  );
}
