import { Anchor, Button, Group, SegmentedControl, Table, TextInput } from '@mantine/core';
import { matchesProject } from '@project-documentation/domain';
import { SearchXIcon } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import { useCompany } from '../../api/use-company';
import { language } from '../../i18n/language';
import { commonText, projectText } from '../../i18n/texts';
import { buildProjectPath, useUrlParameters } from '../../navigation/use-url-parameters';
import { listLabelOptions } from '../../ui/inputs';
import { DataTable, PageLayout } from '../../ui/layout';
import { EmptyState } from '../../ui/states';
import { FavoriteButton } from './FavoriteButton';
import { NewProjectButton, NoProjectsState } from './NewProjectButton';
import { buildTarget } from './project-data';
import { ProjectMenu } from './ProjectMenu';

const ROWS_PER_PAGE = 100;

export function ProjectsPage(): ReactNode {
  const { projects } = useCompany();
  const { parameters, setParameters } = useUrlParameters();
  const [filterText, setFilterText] = useState('');
  const [rowLimit, setRowLimit] = useState(ROWS_PER_PAGE);
  const { status = 'active' } = parameters;
  const matches = projects
    .filter((project) => matchesProject(project, filterText))
    .filter((project) => project.status === status)
    .sort((first, second) => first.name.localeCompare(second.name, language));
  const text = projectText.list;

  const actions = (
    <>
      <TextInput
        type="search"
        w={240}
        aria-label={text.search}
        placeholder={text.search}
        value={filterText}
        onChange={(event) => setFilterText(event.target.value)}
      />
      <SegmentedControl
        data={listLabelOptions({ active: text.active, archived: text.archived })}
        value={status}
        onChange={(value) => setParameters({ status: value })}
      />
      <NewProjectButton />
    </>
  );
  if (projects.length === 0)
    return (
      <PageLayout title={commonText.tabs.projects} maxWidth="none">
        <NoProjectsState />
      </PageLayout>
    );
  return (
    <PageLayout title={commonText.tabs.projects} maxWidth="none" actions={actions}>
      <DataTable
        headings={[
          commonText.name,
          projectText.project.number,
          projectText.project.customer,
          projectText.project.address,
          '',
        ]}
      >
        {matches.slice(0, rowLimit).map((project) => (
          <Table.Tr key={project.id}>
            <Table.Td>
              <Anchor component={Link} to={buildProjectPath(project.id)} fw={600} display="block" py={6}>
                {project.name}
              </Anchor>
            </Table.Td>
            <Table.Td>{project.projectNumber}</Table.Td>
            <Table.Td>{project.customerName}</Table.Td>
            <Table.Td>{project.address}</Table.Td>
            <Table.Td w={90}>
              <Group gap={0} wrap="nowrap">
                <FavoriteButton target={buildTarget(project)} />
                <ProjectMenu project={project} />
              </Group>
            </Table.Td>
          </Table.Tr>
        ))}
      </DataTable>
      {matches.length === 0 && (
        <EmptyState icon={SearchXIcon} title={commonText.noMatches} message={filterText && text.noMatchesMessage} />
      )}
      {matches.length > rowLimit && (
        <Button variant="default" mx="auto" onClick={() => setRowLimit(rowLimit + ROWS_PER_PAGE)}>
          {commonText.showMore}
        </Button>
      )}
    </PageLayout>
  );
}
