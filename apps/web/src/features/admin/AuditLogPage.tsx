import { Group } from '@mantine/core';
import { auditQuerySchema, routes } from '@project-documentation/domain';
import type { ReactNode } from 'react';
import { usePagedList } from '../../api/queries';
import { useCompany } from '../../api/use-company';
import { adminText, commonText, desktopText, historyText } from '../../i18n/texts';
import { useUrlParameters } from '../../navigation/use-url-parameters';
import { listEntityOptions, listLabelOptions } from '../../ui/inputs';
import { PageLayout } from '../../ui/layout';
import { DateRangeFilter, SelectFilter } from '../../ui/url-filters';
import { AuditEventList } from './AuditEventList';

const filterSchema = auditQuerySchema.omit({ cursor: true, limit: true }).catch({});

export function AuditLogPage(): ReactNode {
  const { projects, users } = useCompany();
  const list = usePagedList(routes.listAuditEvents, { query: filterSchema.parse(useUrlParameters().parameters) });
  return (
    <PageLayout title={desktopText.auditLog}>
      <Group gap={8}>
        <SelectFilter name="type" label={adminText.webhooks.events} data={listLabelOptions(historyText.types)} />
        <SelectFilter name="projectId" label={commonText.project} data={listEntityOptions(projects)} />
        <SelectFilter name="actorId" label={adminText.users.title} data={listEntityOptions(users)} />
        <DateRangeFilter />
      </Group>
      <AuditEventList list={list} />
    </PageLayout>
  );
}
