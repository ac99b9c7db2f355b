import { Box, Stack, Text } from '@mantine/core';
import type { AuditEvent } from '@project-documentation/domain';
import { describeAuditEvent } from '@project-documentation/translations/describe-audit-event';
import { SearchXIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import type { PagedList } from '../../api/queries';
import { useCompany } from '../../api/use-company';
import { formatTimestamp, language } from '../../i18n/language';
import { commonText } from '../../i18n/texts';
import { LoadMoreButton, QueryView } from '../../ui/states';
import type { ProjectData } from '../projects/project-data';

/** With `projectData` the events belong to one memo. Without it, each row also names its subject and project. */
export function AuditEventList({
  list,
  projectData,
}: {
  list: PagedList<AuditEvent>;
  projectData?: ProjectData;
}): ReactNode {
  const { findName, getName, findProject } = useCompany();

  function renderEvent(event: AuditEvent): ReactNode {
    const { title, changes } = describeAuditEvent(event, {
      language,
      getName: (id) => findName(id) ?? projectData?.findFolder(id)?.name,
    });
    const [subjectName, projectName] = projectData
      ? []
      : [event.details?.name, findProject(event.projectId ?? undefined)?.name];
    return (
      <Box key={event.id} className="row" display="block">
        <Text fw={550} className="user-text">
          {[title, subjectName].filter(Boolean).join(': ')}
        </Text>
        <Text className="user-text">{changes.join('\n')}</Text>
        <Text size="xs" c="dimmed">
          {[getName(event.actorId), formatTimestamp(event.createdAt), projectName].filter(Boolean).join(' · ')}
        </Text>
      </Box>
    );
  }

  return (
    <Stack>
      <QueryView query={list} empty={{ icon: SearchXIcon, title: commonText.noMatches }}>
        {(events) => <div>{events.map(renderEvent)}</div>}
      </QueryView>
      <LoadMoreButton list={list} />
    </Stack>
  );
}
