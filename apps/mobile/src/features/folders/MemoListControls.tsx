import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useSettings } from '../../runtime/hooks';
import { useRuntime } from '../../runtime/runtime-context';
import { useDatabaseQuery } from '../../runtime/use-database-query';
import { Button, Chip, ChipGroup, Field, IconButton, Inline, Panel, Sheet, useDialogs } from '../../ui';
import { usePeople } from '../people/use-people';
import { getFilterValues, type MemoFilter } from './folder-queries';

interface FilterProps {
  folderId: string;
  filter: MemoFilter;
  onChange: (filter: MemoFilter) => void;
}

/** The filter button and the switch between cards and grid. */
export function MemoListControls(props: FilterProps): ReactNode {
  const { t } = useTranslation('projects');
  const { settings } = useRuntime();
  const { runAction } = useDialogs();
  const isGrid = useSettings().folderLayout === 'grid';
  const [isFilterOpen, setIsFilterOpen] = useState(false);
  return (
    <>
      <IconButton
        icon="list-filter"
        label={t('filter.title')}
        isSelected={Object.values(props.filter).some(Boolean)}
        onPress={() => setIsFilterOpen(true)}
      />
      <IconButton
        icon={isGrid ? 'layout-list' : 'layout-grid'}
        label={t(isGrid ? 'folder.showCards' : 'folder.showGrid')}
        onPress={() => runAction(() => settings.update({ folderLayout: isGrid ? 'cards' : 'grid' }))}
      />
      {isFilterOpen && <FilterSheet {...props} onClose={() => setIsFilterOpen(false)} />}
    </>
  );
}

function FilterSheet({ folderId, filter, onChange, onClose }: FilterProps & { onClose: () => void }): ReactNode {
  const { t } = useTranslation(['projects', 'common']);
  const { getName } = usePeople();
  const { data: values = { kinds: [], tags: [], authorIds: [] } } = useDatabaseQuery({
    key: ['filterValues', folderId],
    topics: [`folderMemos:${folderId}`],
    query: (reader) => getFilterValues(reader, folderId),
  });

  function renderChip<Name extends keyof MemoFilter>(name: Name, value: MemoFilter[Name], label: string): ReactNode {
    const isSelected = filter[name] === value;
    return (
      <Chip
        key={String(value)}
        label={label}
        isSelected={isSelected}
        onPress={() => onChange({ ...filter, [name]: isSelected ? undefined : value })}
      />
    );
  }

  const footer = (
    <Inline>
      <Button label={t('filter.clear')} variant="plain" onPress={() => onChange({})} />
      <Button label={t('common:done')} fill onPress={onClose} />
    </Inline>
  );
  return (
    <Sheet title={t('filter.title')} footer={footer} onClose={onClose}>
      <Panel>
        <ChipGroup>{renderChip('unread', true, t('filter.unread'))}</ChipGroup>
        <Field label={t('filter.kind')}>
          <ChipGroup>{values.kinds.map((kind) => renderChip('kind', kind, t(`common:kinds.${kind}`)))}</ChipGroup>
        </Field>
        <Field label={t('filter.author')}>
          <ChipGroup>
            {values.authorIds.map((authorId) => renderChip('authorId', authorId, getName(authorId)))}
          </ChipGroup>
        </Field>
        {values.tags.length > 0 && (
          <Field label={t('common:tags')}>
            <ChipGroup>{values.tags.map((tag) => renderChip('tag', tag, tag))}</ChipGroup>
          </Field>
        )}
      </Panel>
    </Sheet>
  );
}
