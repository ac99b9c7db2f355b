import { Button, Checkbox, Group, Image, Progress, Select, Text, TextInput } from '@mantine/core';
import { LIMITS, routes, updateCompanySchema, type Company, type RouteResponse } from '@project-documentation/domain';
import { formatFileSize, formatMessage } from '@project-documentation/translations';
import type { ReactNode } from 'react';
import { sendChange } from '../../api/invalidation';
import { useApiQuery } from '../../api/queries';
import { readBase64 } from '../../api/read-base64';
import { buildFileUrl } from '../../api/session';
import { useCompany } from '../../api/use-company';
import { language } from '../../i18n/language';
import { accountText, adminText, commonText } from '../../i18n/texts';
import { ActionButton } from '../../ui/buttons';
import { reportFailure, showSuccess } from '../../ui/feedback';
import { PageLayout, Section } from '../../ui/layout';
import { pickFiles } from '../../ui/pick-files';
import { SchemaForm } from '../../ui/SchemaForm';
import { QueryView } from '../../ui/states';
import { DeletionButton } from '../accounts/DeletionButton';

const text = adminText.company;

const saveLogo = (imageBase64: string | null): Promise<Company> =>
  sendChange(routes.setCompanyLogo, { body: { imageBase64 } });

async function chooseLogo(): Promise<void> {
  const [file] = await pickFiles({ accept: 'image/png,image/jpeg' });
  if (file) await saveLogo(await readBase64(file, LIMITS.maxLogoBytes));
}

function StorageUsage({ usedBytes, limitBytes }: RouteResponse<typeof routes.getStorageUsage>): ReactNode {
  const used = formatFileSize(usedBytes, language);
  if (limitBytes === null) return <Text>{used}</Text>;
  return (
    <>
      <Text>{formatMessage(text.storageOfLimit, { used, limit: formatFileSize(limitBytes, language) })}</Text>
      <Progress aria-label={text.storage} value={(usedBytes / limitBytes) * 100} />
    </>
  );
}

export function CompanyPage(): ReactNode {
  const { company } = useCompany();
  const usageQuery = useApiQuery(routes.getStorageUsage, {});
  const timeZones = [...new Set([company.timeZone, ...Intl.supportedValuesOf('timeZone')])];
  return (
    <PageLayout title={text.title} maxWidth={600}>
      <SchemaForm
        schema={updateCompanySchema}
        initialValues={company}
        onSubmit={(body) => sendChange(routes.updateCompany, { body }).then(() => showSuccess(commonText.saved))}
      >
        {(form) => (
          <>
            <TextInput label={accountText.companyName} {...form.getInputProps('name')} />
            <Select
              searchable
              allowDeselect={false}
              limit={50}
              label={text.timeZone}
              description={text.timeZoneHint}
              data={timeZones}
              {...form.getInputProps('timeZone')}
            />
            <Checkbox
              label={text.omitNamesInPush}
              description={text.omitNamesInPushHint}
              {...form.getInputProps('omitNamesInPush', { type: 'checkbox' })}
            />
          </>
        )}
      </SchemaForm>
      <Section title={text.logo}>
        <Group gap={8}>
          {company.logoId && (
            <Image
              src={buildFileUrl(routes.getCompanyLogo, undefined, { logoId: company.logoId })}
              alt={text.logo}
              w={200}
              h={72}
              p={8}
              fit="contain"
              bg="white"
              bd="1px solid var(--border)"
            />
          )}
          <Button variant="default" onClick={() => reportFailure(chooseLogo())}>
            {text.chooseLogo}
          </Button>
          {company.logoId && <ActionButton action={() => saveLogo(null)}>{text.removeLogo}</ActionButton>}
        </Group>
        <Text size="xs" c="dimmed">
          {text.logoHint}
        </Text>
      </Section>
      <Section title={text.storage}>
        <QueryView query={usageQuery}>{(usage) => <StorageUsage {...usage} />}</QueryView>
      </Section>
      <Section title={adminText.users.dataProtection}>
        <div>
          <DeletionButton
            label={text.delete}
            message={formatMessage(text.deleteMessage, { name: company.name })}
            route={routes.deleteCompany}
          />
        </div>
      </Section>
    </PageLayout>
  );
}
