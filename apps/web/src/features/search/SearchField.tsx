import { TextInput } from '@mantine/core';
import { useDebouncedCallback, useHotkeys } from '@mantine/hooks';
import { LIMITS } from '@project-documentation/domain';
import { SearchIcon } from 'lucide-react';
import { useRef, useState, type ReactNode } from 'react';
import { useLocation, useNavigate } from 'react-router';
import { commonText, desktopText } from '../../i18n/texts';
import { useUrlParameters } from '../../navigation/use-url-parameters';

const DEBOUNCE_MS = 200;

/** Typing shows the results on the search page. Ctrl+K focuses the field. */
export function SearchField(): ReactNode {
  const inputRef = useRef<HTMLInputElement>(null);
  const navigate = useNavigate();
  const isOnSearchPage = useLocation().pathname === '/search';
  const { parameters, setParameters } = useUrlParameters();
  const [typedText, setTypedText] = useState<string | null>(null);
  useHotkeys([['mod+K', () => inputRef.current?.select()]], []);

  const showResults = useDebouncedCallback((query: string) => {
    if (isOnSearchPage) setParameters({ query }, { replace: true });
    else void navigate(`/search?query=${encodeURIComponent(query)}`);
  }, DEBOUNCE_MS);

  function changeText(text: string): void {
    setTypedText(text);
    showResults(text);
  }

  return (
    <TextInput
      ref={inputRef}
      type="search"
      w={300}
      variant="filled"
      aria-label={commonText.search}
      placeholder={desktopText.searchPlaceholder}
      leftSection={<SearchIcon size={16} />}
      maxLength={LIMITS.maxTitleLength}
      value={typedText ?? parameters.query ?? ''}
      onChange={(event) => changeText(event.target.value)}
      onBlur={() => setTypedText(null)}
    />
  );
}
