import { Alert, Button, Group, Stack, Table, Textarea } from '@mantine/core';
import { LIMITS, routes } from '@project-documentation/domain';
import { describeErrorCode, formatMessage } from '@project-documentation/translations';
import { useState, type ReactNode } from 'react';
import { showOwnChange } from '../../api/invalidation';
import { useCompleteList } from '../../api/queries';
import { api } from '../../api/session';
import { useCompany } from '../../api/use-company';
import { formatCount, language } from '../../i18n/language';
import { adminText, commonText, defectText, desktopText } from '../../i18n/texts';
import { ActionButton } from '../../ui/buttons';
import { closeDialog } from '../../ui/dialogs';
import { reportFailure, showWarning } from '../../ui/feedback';
import { DataTable } from '../../ui/layout';
import { pickFiles } from '../../ui/pick-files';
import { decodeTextFile } from './decode-text-file';
import { parseInviteList, type InviteRow } from './parse-invite-list';

const text = desktopText.inviteImport;

export function InviteImport(): ReactNode {
  const { users, groups, services, getName } = useCompany();
  const [listText, setListText] = useState('');
  const [codesByEmail, setCodesByEmail] = useState<ReadonlyMap<string, string>>(new Map());
  const openInvites = useCompleteList(routes.listInvites, {}).data ?? [];
  const existingEmails = [...users, ...openInvites].flatMap(({ email }) =>
    email && !codesByEmail.has(email) ? email : [],
  );
  const rows = parseInviteList(listText, { groups, existingEmails });
  const unsentRows = rows.filter(({ email, problem }) => !problem && !codesByEmail.has(email));

  async function chooseFile(): Promise<void> {
    const [file] = await pickFiles({ accept: '.csv,.tsv,.txt' });
    if (!file) return;
    if (file.size > LIMITS.maxJsonBodyBytes)
      return showWarning(describeErrorCode('file_too_large', language, { limit: LIMITS.maxJsonBodyBytes }));
    setListText(decodeTextFile(new Uint8Array(await file.arrayBuffer())));
  }

  async function sendInvites(): Promise<void> {
    for (const { email, role, groupIds } of unsentRows) {
      const { code } = await api.request(routes.createInvite, { body: { email, role, groupIds, language } });
      setCodesByEmail((codes) => new Map(codes).set(email, code));
    }
    await showOwnChange('company');
  }

  function renderRow({ rowNumber, email, role, groupIds, problem }: InviteRow): ReactNode {
    const code = codesByEmail.get(email);
    return (
      <Table.Tr key={rowNumber}>
        <Table.Td>{rowNumber}</Table.Td>
        <Table.Td className="user-text" w="30%">
          {email}
        </Table.Td>
        {problem ? (
          <Table.Td colSpan={3} c="var(--danger)">
            {formatMessage(text.problems[problem.code], problem)}
          </Table.Td>
        ) : (
          <>
            <Table.Td>{commonText.roles[role]}</Table.Td>
            <Table.Td>{groupIds.map(getName).join(', ')}</Table.Td>
            <Table.Td style={{ whiteSpace: 'nowrap' }}>
              {code ? formatMessage(text.invited, { code }) : text.ready}
            </Table.Td>
          </>
        )}
      </Table.Tr>
    );
  }

  return (
    <Stack>
      <Textarea
        data-autofocus
        label={text.rows}
        description={formatMessage(text.hint, { roles: Object.values(commonText.roles).join(', ') })}
        error={listText.trim() !== '' && rows.length === 0 && text.noAddresses}
        rows={5}
        wrap="off"
        value={listText}
        onChange={(event) => setListText(event.target.value)}
      />
      {rows.length > 0 && (
        <DataTable
          headings={[text.row, commonText.email, adminText.users.role, adminText.groups.title, defectText.status]}
        >
          {rows.map(renderRow)}
        </DataTable>
      )}
      {!services.mail && <Alert color="warning">{adminText.invites.mailNotConfigured}</Alert>}
      <Group justify="space-between">
        <Button variant="default" onClick={() => reportFailure(chooseFile())}>
          {text.chooseFile}
        </Button>
        {codesByEmail.size > 0 && unsentRows.length === 0 ? (
          <Button variant="filled" onClick={closeDialog}>
            {commonText.done}
          </Button>
        ) : (
          <ActionButton variant="filled" disabled={unsentRows.length === 0} action={sendInvites}>
            {formatCount(text, 'send', unsentRows.length)}
          </ActionButton>
        )}
      </Group>
    </Stack>
  );
}
