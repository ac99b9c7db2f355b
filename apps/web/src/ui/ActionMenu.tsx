import { Menu } from '@mantine/core';
import { formatMessage } from '@project-documentation/translations';
import { EllipsisIcon, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { commonText } from '../i18n/texts';
import { IconButton } from './buttons';

export interface MenuAction {
  label: string;
  icon: LucideIcon;
  /** Defaults to true. */
  isAvailable?: boolean;
  isDestructive?: boolean;
  onClick: () => void;
}

interface ActionMenuProps {
  /** What the actions apply to, for the label of the default button. */
  name?: string;
  actions: MenuAction[];
  /** Replaces the default button. */
  children?: ReactNode;
}

/** Renders nothing when no action is available. */
export function ActionMenu({ name, actions, children }: ActionMenuProps): ReactNode {
  const availableActions = actions.filter(({ isAvailable = true }) => isAvailable);
  if (availableActions.length === 0) return null;
  return (
    <Menu position="bottom-end" shadow="md" returnFocus={false} withInitialFocusPlaceholder={false}>
      <Menu.Target>
        {children ?? <IconButton icon={EllipsisIcon} label={formatMessage(commonText.moreFor, { name })} />}
      </Menu.Target>
      <Menu.Dropdown miw={200}>
        {availableActions.map(({ label, icon: Icon, isDestructive, onClick }) => (
          <Menu.Item
            key={label}
            leftSection={<Icon size={16} />}
            c={isDestructive ? 'var(--danger)' : undefined}
            onClick={onClick}
          >
            {label}
          </Menu.Item>
        ))}
      </Menu.Dropdown>
    </Menu>
  );
}
