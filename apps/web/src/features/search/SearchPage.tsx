import {
  findMatchRanges,
  matchesProject,
  parseSearchTerms,
  routes,
  splitFileName,
  type SearchResult,
} from '@project-documentation/domain';
import { FoldersIcon, SearchIcon, SearchXIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { usePagedList } from '../../api/queries';
import { useCompany } from '../../api/use-company';
import { commonText, desktopText, homeText } from '../../i18n/texts';
import { buildProjectPath, useUrlParameters } from '../../navigation/use-url-parameters';
import { listEntityOptions } from '../../ui/inputs';
import { PageLayout, Row, Section } from '../../ui/layout';
import { RangeText } from '../../ui/RangeText';
import { EmptyState, LoadMoreButton, QueryView } from '../../ui/states';
import { SelectFilter } from '../../ui/url-filters';
import { useProvideMemoOrder } from '../memos/memo-order';
import { MemoRow } from '../memos/MemoRow';

const MAX_PROJECT_RESULTS = 5;

function MemoResults({ query, projectId }: { query: string; projectId: string | undefined }): ReactNode {
  const results = usePagedList(routes.searchMemos, { query: { query, projectId } }, { keepsPreviousItems: true });
  useProvideMemoOrder(results.data);
  const terms = parseSearchTerms(query);
  const highlightMatches = (text: string): ReactNode => (
    <RangeText text={text} ranges={findMatchRanges(text, terms)} component="mark" />
  );
  // The snippet of most uploads is their file name, which only repeats the title.
  const renderSnippet = ({ snippet, title }: SearchResult): ReactNode =>
    snippet && splitFileName(snippet).baseName !== title && highlightMatches(snippet);
  return (
    <Section title={desktopText.memos}>
      <QueryView
        query={results}
        empty={{ icon: SearchXIcon, title: commonText.noMatches, message: homeText.search.noMatchesMessage }}
      >
        {(memos) => (
          <div>
            {memos.map((memo) => (
              <MemoRow key={memo.id} memo={memo} title={highlightMatches(memo.title)} excerpt={renderSnippet(memo)} />
            ))}
          </div>
        )}
      </QueryView>
      <LoadMoreButton list={results} />
    </Section>
  );
}

export function SearchPage(): ReactNode {
  const { projects } = useCompany();
  const { query = '', projectId } = useUrlParameters().parameters;
  const matchingProjects = projectId
    ? []
    : projects.filter((project) => matchesProject(project, query)).slice(0, MAX_PROJECT_RESULTS);
  return (
    <PageLayout
      title={commonText.search}
      actions={<SelectFilter name="projectId" label={commonText.project} data={listEntityOptions(projects)} />}
    >
      {query.trim() ? (
        <>
          {matchingProjects.length > 0 && (
            <Section title={commonText.tabs.projects}>
              <div>
                {matchingProjects.map((project) => (
                  <Row
                    key={project.id}
                    icon={FoldersIcon}
                    title={project.name}
                    details={[project.projectNumber, project.customerName, project.address]}
                    to={buildProjectPath(project.id)}
                  />
                ))}
              </div>
            </Section>
          )}
          <MemoResults query={query} projectId={projectId} />
        </>
      ) : (
        <EmptyState icon={SearchIcon} title={homeText.search.startTitle} message={homeText.search.startMessage} />
      )}
    </PageLayout>
  );
}
