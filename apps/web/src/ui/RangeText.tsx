import type { TextRange } from '@project-documentation/domain';
import { Fragment, type ReactNode } from 'react';

/** Wraps each of the ordered ranges of a text in `component`. */
export function RangeText({
  text,
  ranges,
  component: Component,
}: {
  text: string;
  ranges: TextRange[];
  component: 'mark' | 'strong';
}): ReactNode {
  return (
    <>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Component>{text.slice(start, end)}</Component>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </>
  );
}
