import { Badge, Button, Checkbox, SimpleGrid, Text, TextInput } from '@mantine/core';
import {
  matchesSearch,
  roleSchema,
  routes,
  updateUserSchema,
  type Role,
  type UpdateUserInput,
  type User,
} from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import {
  DownloadIcon,
  EraserIcon,
  KeyRoundIcon,
  PencilIcon,
  Share2Icon,
  SmartphoneIcon,
  UserCheckIcon,
  UserIcon,
  UserXIcon,
} from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { sendChange } from '../../api/invalidation';
import { useApiQuery } from '../../api/queries';
import { buildFileUrl } from '../../api/session';
import { useCompany } from '../../api/use-company';
import { compareNames, formatTimestamp } from '../../i18n/language';
import { accountText, adminText, commonText, desktopText, projectText } from '../../i18n/texts';
import { ActionMenu, type MenuAction } from '../../ui/ActionMenu';
import { AddButton } from '../../ui/buttons';
import { closeDialog, confirmAction, openDialog, promptForName } from '../../ui/dialogs';
import { reportFailure } from '../../ui/feedback';
import { EnumSelect } from '../../ui/inputs';
import { PageLayout, Row, Section } from '../../ui/layout';
import { SchemaForm } from '../../ui/SchemaForm';
import { QueryView } from '../../ui/states';
import { DeviceList } from '../accounts/DeviceList';
import { InviteForm } from '../invites/InviteForm';
import { InviteImport } from '../invites/InviteImport';
import { InviteList } from '../invites/InviteList';

const text = adminText.users;

const updateUser = (id: string, body: UpdateUserInput): Promise<User> =>
  sendChange(routes.updateUser, { params: { id }, body });

function DeactivationForm({ userId }: { userId: string }): ReactNode {
  const query = useApiQuery(routes.listUserCredentials, { params: { id: userId } });
  return (
    <QueryView query={query}>
      {({ shareLinks, apiKeys }) => (
        <SchemaForm
          schema={updateUserSchema}
          initialValues={{ active: false, transferCredentials: false }}
          submitLabel={text.deactivate}
          submitTone="danger"
          onSubmit={(body) => updateUser(userId, body).then(closeDialog)}
        >
          {(form) => (
            <>
              <Text>{text.deactivateMessage}</Text>
              {shareLinks.length + apiKeys.length > 0 && (
                <Section title={text.credentials}>
                  <div>
                    {shareLinks.map(({ id, targetName }) => (
                      <Row key={id} icon={Share2Icon} title={targetName} />
                    ))}
                    {apiKeys.map(({ id, name }) => (
                      <Row key={id} icon={KeyRoundIcon} title={name} />
                    ))}
                  </div>
                  <Checkbox
                    label={text.takeOver}
                    description={text.takeOverHint}
                    {...form.getInputProps('transferCredentials', { type: 'checkbox' })}
                  />
                </Section>
              )}
            </>
          )}
        </SchemaForm>
      )}
    </QueryView>
  );
}

function UserRow({ user }: { user: User }): ReactNode {
  const isSelf = useCompany().currentUser.id === user.id;
  const { id, displayName: name, active } = user;

  function changeRole(role: Role): void {
    if (isSelf)
      confirmAction({
        title: text.demoteSelfTitle,
        message: text.demoteSelfMessage,
        confirmLabel: commonText.save,
        onConfirm: () => updateUser(id, { role }),
      });
    else reportFailure(updateUser(id, { role }));
  }

  const confirmAnonymizing = (): void =>
    confirmAction({
      title: formatMessage(text.anonymizeTitle, { name }),
      message: text.anonymizeMessage,
      confirmLabel: text.anonymize,
      onConfirm: () => sendChange(routes.anonymizeUser, { params: { id } }),
    });
  const actions: MenuAction[] = [
    {
      label: commonText.rename,
      icon: PencilIcon,
      onClick: () => promptForName(commonText.rename, name, (displayName) => updateUser(id, { displayName })),
    },
    {
      label: accountText.devices,
      icon: SmartphoneIcon,
      isAvailable: active,
      onClick: () => openDialog(`${accountText.devices}: ${name}`, <DeviceList userId={id} />, 'lg'),
    },
    { label: text.exportData, icon: DownloadIcon, onClick: () => window.open(buildFileUrl(routes.exportUserData, id)) },
    {
      label: text.activate,
      icon: UserCheckIcon,
      isAvailable: !active,
      onClick: () => reportFailure(updateUser(id, { active: true })),
    },
    {
      label: text.deactivate,
      icon: UserXIcon,
      isAvailable: active && !isSelf,
      isDestructive: true,
      onClick: () => openDialog(formatMessage(text.deactivateTitle, { name }), <DeactivationForm userId={id} />),
    },
    { label: text.anonymize, icon: EraserIcon, isAvailable: !isSelf, isDestructive: true, onClick: confirmAnonymizing },
  ];
  return (
    <Row
      icon={UserIcon}
      title={name}
      details={[user.email, formatMessage(accountText.lastSeen, { time: formatTimestamp(user.lastSeenAt) })]}
    >
      {active ? (
        <EnumSelect
          size="xs"
          w={160}
          aria-label={`${text.role}: ${name}`}
          labels={commonText.roles}
          value={user.role}
          onChange={changeRole}
        />
      ) : (
        <Badge color="neutral">{text.deactivated}</Badge>
      )}
      <ActionMenu name={name} actions={actions} />
    </Row>
  );
}

export function UsersPage(): ReactNode {
  const [filterText, setFilterText] = useState('');
  const users = useCompany()
    .users.filter(({ displayName, email }) => matchesSearch([displayName, email], filterText))
    .sort(
      (first, second) =>
        Number(second.active) - Number(first.active) || compareNames(first.displayName, second.displayName),
    );
  const actions = (
    <>
      <TextInput
        type="search"
        aria-label={projectText.filter.title}
        placeholder={projectText.filter.title}
        value={filterText}
        onChange={(event) => setFilterText(event.target.value)}
      />
      <Button variant="default" onClick={() => openDialog(desktopText.inviteImport.title, <InviteImport />, 'xl')}>
        {desktopText.inviteImport.title}
      </Button>
      <AddButton onClick={() => openDialog(adminText.invites.invite, <InviteForm />)}>
        {adminText.invites.invite}
      </AddButton>
    </>
  );
  return (
    <PageLayout title={text.title} actions={actions}>
      <div>
        {users.map((user) => (
          <UserRow key={user.id} user={user} />
        ))}
      </div>
      <InviteList />
      <Section title={text.roles}>
        <SimpleGrid cols={3}>
          {roleSchema.options.map((role) => (
            <div key={role}>
              <Text fw={550}>{commonText.roles[role]}</Text>
              <Text c="dimmed">{commonText.roleDescriptions[role]}</Text>
            </div>
          ))}
        </SimpleGrid>
      </Section>
    </PageLayout>
  );
}
