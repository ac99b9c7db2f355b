import { Group } from '@mantine/core';
import { routes } from '@project-documentation/domain';
import { LayoutGridIcon, ListIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { useCompleteList } from '../../api/queries';
import { useCompany } from '../../api/use-company';
import { commonText, desktopText, projectText } from '../../i18n/texts';
import { useUrlParameters } from '../../navigation/use-url-parameters';
import { IconButton } from '../../ui/buttons';
import { listEntityOptions, listLabelOptions } from '../../ui/inputs';
import { DateRangeFilter, SelectFilter } from '../../ui/url-filters';
import { useOpenProject } from '../projects/project-data';

export function MemoFilterBar({ isTable }: { isTable: boolean }): ReactNode {
  const { users } = useCompany();
  const { project } = useOpenProject();
  const { setParameters } = useUrlParameters();
  const tags = useCompleteList(routes.listProjectTags, { params: { id: project.id } }).data;
  return (
    <div className="toolbar">
      <SelectFilter name="kind" label={projectText.filter.kind} data={listLabelOptions(commonText.kinds)} />
      <SelectFilter name="tag" label={commonText.tags} data={tags} />
      <SelectFilter name="authorId" label={projectText.filter.author} data={listEntityOptions(users)} />
      <DateRangeFilter />
      <Group gap={0} ml="auto">
        <IconButton
          icon={LayoutGridIcon}
          label={projectText.folder.showGrid}
          isPressed={!isTable}
          onClick={() => setParameters({ layout: 'grid' })}
        />
        <IconButton
          icon={ListIcon}
          label={desktopText.showTable}
          isPressed={isTable}
          onClick={() => setParameters({ layout: 'table' })}
        />
      </Group>
    </div>
  );
}
