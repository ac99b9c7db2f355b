import type { TextRange } from '@project-documentation/domain';
import { Fragment, type ReactNode } from 'react';
import { Text, type TextProps } from './Text';
import { createStyles } from './theme';

/** Emphasizes ranges of a text, such as search matches or mentions. They are in ascending order. */
export function HighlightedText({
  text,
  ranges,
  ...textProps
}: TextProps & { text: string; ranges: TextRange[] }): ReactNode {
  const styles = useStyles();
  return (
    <Text {...textProps}>
      {ranges.map(({ start, end }, index) => (
        <Fragment key={start}>
          {text.slice(ranges[index - 1]?.end ?? 0, start)}
          <Text variant={textProps.variant} color="primary" style={styles.highlight}>
            {text.slice(start, end)}
          </Text>
        </Fragment>
      ))}
      {text.slice(ranges.at(-1)?.end ?? 0)}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  highlight: { fontWeight: '600', backgroundColor: colors.primaryMuted },
}));
