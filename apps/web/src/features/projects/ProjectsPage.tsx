import { Anchor, Group, SegmentedControl, Text, TextInput } from '@mantine/core';
import { matchesProject, type Project } from '@project-documentation/domain';
import { ArchiveIcon, SearchXIcon } from 'lucide-react';
import { useState, type ReactNode } from 'react';
import { Link } from 'react-router';
import { useCompany } from '../../api/use-company';
import { compareNames } from '../../i18n/language';
import { commonText, desktopText, projectText } from '../../i18n/texts';
import { buildProjectPath, useUrlParameters } from '../../navigation/use-url-parameters';
import { listLabelOptions } from '../../ui/inputs';
import { PageHeader } from '../../ui/layout';
import { EmptyState } from '../../ui/states';
import { VirtualList } from '../../ui/VirtualList';
import { FavoriteButton } from './FavoriteButton';
import { NewProjectButton, NoProjectsState } from './NewProjectButton';
import { buildTarget } from './project-data';
import { ProjectMenu } from './ProjectMenu';

const ROW_HEIGHT = 52;
const HEADINGS = [
  commonText.name,
  projectText.project.number,
  projectText.project.customer,
  projectText.project.address,
];
const text = projectText.list;

function ProjectRow({ project }: { project: Project }): ReactNode {
  return (
    <div className="table-row project-table-row">
      <Anchor
        component={Link}
        to={buildProjectPath(project.id)}
        className="row-link"
        fw={600}
        title={project.name}
        truncate
      >
        {project.name}
      </Anchor>
      <Text truncate>{project.projectNumber}</Text>
      <Text truncate>{project.customerName}</Text>
      <Text truncate>{project.address}</Text>
      <Group gap={0} wrap="nowrap">
        <FavoriteButton target={buildTarget(project)} />
        <ProjectMenu project={project} />
      </Group>
    </div>
  );
}

function ProjectTable({ status, filterText }: { status: string; filterText: string }): ReactNode {
  const projects = useCompany()
    .projects.filter((project) => project.status === status && (!filterText || matchesProject(project, filterText)))
    .sort((first, second) => compareNames(first.name, second.name));
  if (projects.length === 0) {
    if (filterText)
      return <EmptyState icon={SearchXIcon} title={commonText.noMatches} message={text.noMatchesMessage} />;
    return status === 'archived' ? (
      <EmptyState icon={ArchiveIcon} title={text.noArchived} message={desktopText.archiveHint} />
    ) : (
      <EmptyState icon={ArchiveIcon} title={desktopText.allArchived} />
    );
  }
  return (
    <>
      <div className="table-row table-header project-table-row" aria-hidden>
        {HEADINGS.map((heading) => (
          <span key={heading}>{heading}</span>
        ))}
      </div>
      <VirtualList
        rowCount={projects.length}
        rowHeight={ROW_HEIGHT}
        renderRow={(index) => projects[index] && <ProjectRow key={projects[index].id} project={projects[index]} />}
      />
    </>
  );
}

export function ProjectsPage(): ReactNode {
  const hasProjects = useCompany().projects.length > 0;
  const { parameters, setParameters } = useUrlParameters();
  const [filterText, setFilterText] = useState('');
  const { status = 'active' } = parameters;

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
  return (
    <div className="column">
      <PageHeader title={commonText.tabs.projects} actions={hasProjects && actions} />
      {hasProjects ? <ProjectTable status={status} filterText={filterText} /> : <NoProjectsState />}
    </div>
  );
}
