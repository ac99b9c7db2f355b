import { Box, Modal, Title } from '@mantine/core';
import { ArrowLeftIcon } from 'lucide-react';
import type { KeyboardEvent, ReactNode } from 'react';
import { commonText } from '../i18n/texts';
import { IconButton } from './buttons';

interface FullScreenViewProps {
  title: string;
  actions?: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

export function FullScreenView({ title, actions, onClose, children }: FullScreenViewProps): ReactNode {
  // Escape belongs to a focused input or to a dialog above this view, if there is one.
  function handleKeyDown({ key, target, currentTarget }: KeyboardEvent): void {
    const element = target as Element;
    if (key === 'Escape' && currentTarget.contains(element) && !element.matches('input, textarea, select')) onClose();
  }
  return (
    <Modal.Root opened fullScreen closeOnEscape={false} transitionProps={{ duration: 0 }} onClose={onClose}>
      <Modal.Content aria-label={title}>
        <Box className="column" h="100%" tabIndex={-1} data-autofocus style={{ outline: 0 }} onKeyDown={handleKeyDown}>
          <div className="toolbar">
            <IconButton icon={ArrowLeftIcon} label={commonText.back} onClick={onClose} />
            <Title order={2} flex={1} lineClamp={1}>
              {title}
            </Title>
            {actions}
          </div>
          {children}
        </Box>
      </Modal.Content>
    </Modal.Root>
  );
}
