import {
  createInviteSchema,
  groupFieldsSchema,
  routes,
  toggleItem,
  type CreatedInvite,
  type Invite,
} from '@project-documentation/domain';
import { useState, type ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSendRequest } from '../../../api/use-send-request';
import {
  ChoiceRow,
  FormScreen,
  Header,
  Panel,
  RadioRows,
  Row,
  Section,
  SubmitButton,
  TextPromptSheet,
  useSchemaForm,
} from '../../../ui';
import { EmailField } from '../../auth/CredentialFields';
import { usePeople } from '../../people/use-people';
import { InviteCode } from './InviteCode';
import { useRoleOptions } from './role-hooks';

export function InviteScreen(): ReactNode {
  const { t } = useTranslation('admin');
  const [lastInvite, setLastInvite] = useState<CreatedInvite>();
  const [isCodeShown, setIsCodeShown] = useState(false);

  function showInvite(invite: CreatedInvite): void {
    setLastInvite(invite);
    setIsCodeShown(true);
  }

  return (
    <>
      <Header title={t('invites.invite')} />
      {lastInvite && isCodeShown ? (
        <InviteCode invite={lastInvite} onNext={() => setIsCodeShown(false)} />
      ) : (
        <InviteForm lastInvite={lastInvite} onCreated={showInvite} />
      )}
    </>
  );
}

/** Starts with the role and groups of lastInvite, because a crew is invited one after another. */
function InviteForm({
  lastInvite,
  onCreated,
}: {
  lastInvite?: Invite;
  onCreated: (invite: CreatedInvite) => void;
}): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const { groups } = usePeople();
  const roleOptions = useRoleOptions().reverse();
  const sendRequest = useSendRequest();
  const form = useSchemaForm({
    schema: createInviteSchema,
    defaultValues: { role: lastInvite?.role ?? 'member', groupIds: lastInvite?.groupIds ?? [] },
    inputByErrorCode: { email_taken: 'email' },
    onSubmit: (body) => sendRequest(routes.createInvite, { body }).then(onCreated),
  });
  const { role, groupIds = [] } = useWatch({ control: form.control });
  const [isCreatingGroup, setIsCreatingGroup] = useState(false);

  async function createGroup(name: string): Promise<void> {
    const { id } = await sendRequest(routes.createGroup, { body: { name, memberIds: [] } });
    form.setValue('groupIds', [...groupIds, id]);
  }

  return (
    <FormScreen footer={<SubmitButton form={form} label={t('invites.create')} />}>
      <Panel>
        <EmailField
          form={form}
          name="email"
          isOptional
          autoComplete="off"
          label={t('common:optional', { label: t('common:email') })}
          hint={t('invites.emailHint')}
        />
      </Panel>
      <Section title={t('users.role')}>
        <RadioRows options={roleOptions} value={role} onChange={(value) => form.setValue('role', value)} />
      </Section>
      <Section title={t('groups.title')}>
        {groups.map(({ id, name }) => (
          <ChoiceRow
            key={id}
            role="checkbox"
            title={name}
            isChecked={groupIds.includes(id)}
            onPress={() => form.setValue('groupIds', toggleItem(groupIds, id))}
          />
        ))}
        <Row icon="plus" color="primary" title={t('groups.new')} onPress={() => setIsCreatingGroup(true)} />
      </Section>
      {isCreatingGroup && (
        <TextPromptSheet
          title={t('groups.new')}
          label={t('common:name')}
          hint={t('groups.emptyMessage')}
          schema={groupFieldsSchema.shape.name}
          onSubmit={createGroup}
          onClose={() => setIsCreatingGroup(false)}
        />
      )}
    </FormScreen>
  );
}
