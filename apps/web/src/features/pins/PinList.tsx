import { Box, Text, UnstyledButton } from '@mantine/core';
import { formatMessage } from '@project-documentation/translations';
import { ArrowRightIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { defectText, desktopText, memoText } from '../../i18n/texts';
import { useUrlParameters } from '../../navigation/use-url-parameters';
import { IconButton } from '../../ui/buttons';
import { EnumSelect } from '../../ui/inputs';
import { DefectBadge } from '../defects/DefectBadge';
import { Thumbnail } from '../memos/Thumbnail';
import type { PlanPins } from './use-plan-pins';

const scrollIntoView = (element: HTMLElement | null): void => void element?.scrollIntoView({ block: 'nearest' });

export function PinList({
  planPins: { memos, status, selectedId, setStatus, selectPin },
}: {
  planPins: PlanPins;
}): ReactNode {
  const { openMemo } = useUrlParameters();
  return (
    <Box className="side-panel" w={320}>
      <div className="toolbar">
        <EnumSelect
          flex={1}
          size="xs"
          aria-label={defectText.status}
          labels={{ all: desktopText.allPins, ...defectText.statuses }}
          value={status}
          onChange={setStatus}
        />
      </div>
      <div className="scroll-area">
        {memos.map((memo) => (
          <div
            key={memo.id}
            ref={memo.id === selectedId ? scrollIntoView : undefined}
            className="row"
            aria-current={memo.id === selectedId}
          >
            <Thumbnail memo={memo} width={48} height={48} />
            <UnstyledButton flex={1} miw={0} onClick={() => selectPin(memo.id)}>
              <Text fw={550} lineClamp={2}>
                {memo.title}
              </Text>
              {memo.defect && <DefectBadge defect={memo.defect} />}
            </UnstyledButton>
            <IconButton
              icon={ArrowRightIcon}
              label={formatMessage(memoText.viewFile, { name: memo.title })}
              onClick={() => openMemo(memo.id)}
            />
          </div>
        ))}
      </div>
    </Box>
  );
}
