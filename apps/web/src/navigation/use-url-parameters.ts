import { useLocation, useNavigate } from 'react-router';

/** An empty value removes the parameter. */
type ParameterChanges = Record<string, string | null | undefined>;

/** What covers the window for the open memo: its file, its form, or a plan on which to pin it. */
interface MemoView {
  view?: 'file' | 'form' | 'pin';
  version?: string;
  plan?: string;
  /** The pinned memo to show on this plan. */
  focus?: string;
}

interface UrlParameters {
  parameters: Record<string, string | undefined>;
  setParameters: (changes: ParameterChanges, options?: { replace: boolean }) => void;
  /** A link that opens a memo beside the current page. Null closes it. */
  buildMemoLink: (memoId: string | null, view?: MemoView) => string;
  openMemo: (memoId: string | null, view?: MemoView) => void;
}

export function useUrlParameters(): UrlParameters {
  const { pathname, search } = useLocation();
  const navigate = useNavigate();
  const parameters = Object.fromEntries(new URLSearchParams(search));

  function buildLink(changes: ParameterChanges): string {
    const entries = Object.entries({ ...parameters, ...changes }).filter((entry): entry is [string, string] =>
      Boolean(entry[1]),
    );
    return `${pathname}?${new URLSearchParams(entries).toString()}`;
  }
  const buildMemoLink: UrlParameters['buildMemoLink'] = (memoId, view) =>
    buildLink({ memo: memoId, view: null, version: null, plan: null, focus: null, ...view });

  return {
    parameters,
    setParameters: (changes, options) => void navigate(buildLink(changes), options),
    buildMemoLink,
    openMemo: (memoId, view) => void navigate(buildMemoLink(memoId, view)),
  };
}

export function buildProjectPath(projectId: string, folderId?: string | null): string {
  return folderId ? `/projects/${projectId}/folders/${folderId}` : `/projects/${projectId}`;
}
