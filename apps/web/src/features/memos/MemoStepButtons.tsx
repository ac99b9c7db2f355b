import { Group } from '@mantine/core';
import { useHotkeys } from '@mantine/hooks';
import { ChevronLeftIcon, ChevronRightIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { desktopText } from '../../i18n/texts';
import { IconButton } from '../../ui/buttons';
import { useMemoStepping } from './memo-order';

export function MemoStepButtons({ handlesArrowKeys }: { handlesArrowKeys: boolean }): ReactNode {
  const { showPrevious, showNext } = useMemoStepping();
  useHotkeys(
    handlesArrowKeys
      ? [
          ['ArrowLeft', () => showPrevious?.()],
          ['ArrowRight', () => showNext?.()],
        ]
      : [],
    ['INPUT', 'TEXTAREA', 'SELECT', 'VIDEO', 'AUDIO'],
  );
  if (!showPrevious && !showNext) return null;
  return (
    <Group gap={0} wrap="nowrap">
      <IconButton
        icon={ChevronLeftIcon}
        label={desktopText.previousMemo}
        disabled={!showPrevious}
        onClick={showPrevious}
      />
      <IconButton icon={ChevronRightIcon} label={desktopText.nextMemo} disabled={!showNext} onClick={showNext} />
    </Group>
  );
}
