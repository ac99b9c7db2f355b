import { listMentionCandidates, matchesSearch, type MentionCandidate } from '@project-documentation/domain';
import { useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Avatar, EmptyState, List, Panel, Row, SearchField, Sheet } from '../../ui';
import { usePeople } from './use-people';

export function PrincipalIcon({ type, name }: Pick<MentionCandidate, 'type' | 'name'>): ReactNode {
  return <Avatar name={name} icon={type === 'group' ? 'users' : undefined} />;
}

interface PrincipalPickerSheetProps {
  title: string;
  excludedIds?: string[];
  /** Further choices, shown above the groups. */
  children?: ReactElement;
  onSelect: (principal: MentionCandidate) => void;
  onClose: () => void;
}

/** Picks a group or an active user. */
export function PrincipalPickerSheet({
  title,
  excludedIds = [],
  children,
  onSelect,
  onClose,
}: PrincipalPickerSheetProps): ReactNode {
  const { t } = useTranslation(['access', 'common']);
  const { users, groups } = usePeople();
  const [searchText, setSearchText] = useState('');
  const principals = [...listMentionCandidates([], groups), ...listMentionCandidates(users, [])].filter(
    ({ id, name }) => !excludedIds.includes(id) && matchesSearch([name], searchText),
  );
  return (
    <Sheet title={title} isFullHeight onClose={onClose}>
      <Panel>
        <SearchField label={t('userOrGroup')} value={searchText} onChange={setSearchText} />
      </Panel>
      <List
        data={principals}
        keyExtractor={({ id }) => id}
        ListHeaderComponent={children}
        ListEmptyComponent={<EmptyState icon="users" title={t('common:noMatches')} />}
        renderItem={({ item }) => (
          <Row title={item.name} color="text" leading={<PrincipalIcon {...item} />} onPress={() => onSelect(item)} />
        )}
      />
    </Sheet>
  );
}
