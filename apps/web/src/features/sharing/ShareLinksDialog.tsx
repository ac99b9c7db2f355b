import { Alert, Box, Button, Checkbox, Group, Stack, TagsInput, Text, TextInput } from '@mantine/core';
import { useClipboard } from '@mantine/hooks';
import {
  createShareLinkSchema,
  DEFAULT_SHARE_DAYS,
  routes,
  shiftDate,
  type CreateShareLinkInput,
  type ShareLink,
  type Target,
} from '@project-documentation/domain';
import { formatMessage } from '@project-documentation/translations';
import { Link2OffIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { sendChange } from '../../api/invalidation';
import { useCompleteList } from '../../api/queries';
import { useCompany } from '../../api/use-company';
import { formatTimestamp } from '../../i18n/language';
import { accessText, desktopText } from '../../i18n/texts';
import { confirmAction } from '../../ui/dialogs';
import { showSuccess, showWarning } from '../../ui/feedback';
import { getListInputProps } from '../../ui/form-errors';
import { CopyField, markOptional } from '../../ui/inputs';
import { Row, Section } from '../../ui/layout';
import { SchemaForm } from '../../ui/SchemaForm';
import { QueryView } from '../../ui/states';

const text = accessText.share;

function ShareLinkRow({ link, currentTime }: { link: ShareLink; currentTime: number }): ReactNode {
  const { getName } = useCompany();
  const details = [getName(link.createdBy), formatTimestamp(link.createdAt)];
  if (link.revoked || (link.expiresAt && Date.parse(link.expiresAt) < currentTime))
    return <Row icon={Link2OffIcon} title={link.revoked ? text.revoked : text.expired} details={details} />;
  const confirmRevocation = (): void =>
    confirmAction({
      title: text.revoke,
      message: text.revokeMessage,
      onConfirm: () => sendChange(routes.revokeShareLink, { params: { id: link.id } }),
    });
  return (
    <Group gap={8} align="start">
      <Box flex={1}>
        <CopyField
          label={
            link.expiresAt ? formatMessage(text.validUntil, { date: formatTimestamp(link.expiresAt) }) : text.noExpiry
          }
          description={details.join(' · ')}
          value={link.url}
        />
      </Box>
      <Button variant="subtle" color="danger" mt={24} onClick={confirmRevocation}>
        {text.revoke}
      </Button>
    </Group>
  );
}

export function ShareLinksDialog({ target }: { target: Target }): ReactNode {
  const { currentDate } = useCompany();
  const query = useCompleteList(routes.listShareLinks, { query: target });
  const clipboard = useClipboard({ timeout: 5_000 });

  async function createLink(body: CreateShareLinkInput): Promise<void> {
    const link = await sendChange(routes.createShareLink, { body });
    clipboard.copy(link.url);
    if (link.mailState === 'queued')
      showSuccess(formatMessage(desktopText.linkMailed, { emails: body.recipientEmails?.join(', ') }));
    if (link.mailState === 'not_configured') showWarning(text.mailNotConfigured);
  }

  return (
    <Stack>
      <Text c="dimmed">{text.introduction}</Text>
      <SchemaForm
        schema={createShareLinkSchema}
        initialValues={{
          ...target,
          expiresAt: shiftDate(currentDate, DEFAULT_SHARE_DAYS),
          isPermanent: false,
          recipientEmails: [],
        }}
        toInput={(values) => ({ ...values, expiresAt: values.isPermanent ? null : values.expiresAt })}
        submitLabel={text.create}
        onSubmit={createLink}
      >
        {(form) => (
          <>
            <Group align="start">
              <TextInput
                type="date"
                label={text.expiry}
                min={currentDate}
                disabled={form.values.isPermanent}
                {...form.getInputProps('expiresAt')}
              />
              <Checkbox mt={33} label={text.noExpiry} {...form.getInputProps('isPermanent', { type: 'checkbox' })} />
            </Group>
            <TagsInput
              label={markOptional(text.recipients)}
              description={text.recipientsHint}
              splitChars={[',', ';', ' ']}
              {...getListInputProps(form, 'recipientEmails')}
            />
          </>
        )}
      </SchemaForm>
      {clipboard.copied && <Alert color="success">{text.createdAndCopied}</Alert>}
      <QueryView query={query}>
        {(links) =>
          links.length > 0 && (
            <Section title={text.links}>
              {links.map((link) => (
                <ShareLinkRow key={link.id} link={link} currentTime={query.dataUpdatedAt} />
              ))}
            </Section>
          )
        }
      </QueryView>
    </Stack>
  );
}
