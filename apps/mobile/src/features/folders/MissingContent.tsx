import { isTransientError, type ApiClient } from '@project-documentation/api-client';
import { ApiError } from '@project-documentation/domain';
import { describeError } from '@project-documentation/translations';
import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServerQuery } from '../../api/use-server-query';
import { useLanguage } from '../../i18n/use-language';
import { useOpenProject } from '../../runtime/hooks';
import { useAccount } from '../../runtime/runtime-context';
import { EmptyState, Header, PendingState, Screen } from '../../ui';
import { FirstSyncState } from '../projects/FirstSyncState';

interface MissingContentProps {
  id: string;
  fetchProjectId: (client: ApiClient) => Promise<string>;
}

/** In place of a project, folder or memo that is not on the device: downloads its project, or says why it cannot. */
export function MissingContent({ id, fetchProjectId }: MissingContentProps): ReactNode {
  const { t } = useTranslation('projects');
  const language = useLanguage();
  const query = useServerQuery({ key: ['projectIdOf', id], fetch: fetchProjectId });
  const { error } = query;

  function renderState(): ReactNode {
    if (query.data) return <ProjectDownload projectId={query.data} />;
    if (!(error instanceof ApiError) || isTransientError(error)) return <PendingState query={query} />;
    const title = describeError(error, language);
    if (error.code === 'no_access')
      return <EmptyState icon="lock" title={title} message={t('folder.noAccessMessage')} />;
    return <EmptyState icon="trash-2" title={title} />;
  }

  return (
    <Screen>
      <Header title="" />
      {renderState()}
    </Screen>
  );
}

function ProjectDownload({ projectId }: { projectId: string }): ReactNode {
  const { sync } = useAccount();
  useOpenProject(projectId);
  useEffect(() => void sync.refresh(), [sync]);
  return <FirstSyncState />;
}
