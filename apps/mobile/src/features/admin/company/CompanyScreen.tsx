import { routes, updateCompanySchema, type Company } from '@project-documentation/domain';
import { formatFileSize } from '@project-documentation/translations';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useSendRequest } from '../../../api/use-send-request';
import { useServerQuery } from '../../../api/use-server-query';
import { useLanguage } from '../../../i18n/use-language';
import { useManifest } from '../../../runtime/hooks';
import {
  FormScreen,
  FormTextField,
  Header,
  Panel,
  Row,
  Section,
  SubmitButton,
  SwitchRow,
  useEditorForm,
} from '../../../ui';
import { FirstSyncState } from '../../projects/FirstSyncState';
import { LogoField } from './LogoField';

export function CompanyScreen(): ReactNode {
  const company = useManifest()?.company;
  return company ? <CompanyForm company={company} /> : <FirstSyncState />;
}

function CompanyForm({ company }: { company: Company }): ReactNode {
  const { t } = useTranslation(['admin', 'common']);
  const navigation = useNavigation();
  const sendRequest = useSendRequest();
  const form = useEditorForm({
    schema: updateCompanySchema,
    defaultValues: company,
    onSubmit: (body) => sendRequest(routes.updateCompany, { body }),
  });
  const { value: omitsNames = false, onChange } = useController({
    control: form.control,
    name: 'omitNamesInPush',
  }).field;
  return (
    <FormScreen footer={<SubmitButton form={form} label={t('common:save')} />}>
      <Header title={t('company.title')} />
      <Panel>
        <FormTextField form={form} name="name" label={t('common:name')} />
        <FormTextField
          form={form}
          name="timeZone"
          label={t('company.timeZone')}
          hint={t('company.timeZoneHint')}
          autoCorrect={false}
        />
        <LogoField logoId={company.logoId} />
      </Panel>
      <SwitchRow
        title={t('company.omitNamesInPush')}
        subtitle={t('company.omitNamesInPushHint')}
        value={omitsNames}
        onChange={onChange}
      />
      <StorageUsageRow />
      <Section>
        <Row
          icon="trash-2"
          color="danger"
          title={t('company.delete')}
          onPress={() => navigation.navigate('Deletion', { subject: 'company' })}
        />
      </Section>
    </FormScreen>
  );
}

function StorageUsageRow(): ReactNode {
  const { t } = useTranslation('admin');
  const language = useLanguage();
  const { data: usage } = useServerQuery({
    key: ['storageUsage'],
    fetch: (client) => client.request(routes.getStorageUsage),
  });
  if (!usage) return null;
  const used = formatFileSize(usage.usedBytes, language);
  const value =
    usage.limitBytes === null
      ? used
      : t('company.storageOfLimit', { used, limit: formatFileSize(usage.limitBytes, language) });
  return <Row title={t('company.storage')} value={value} />;
}
