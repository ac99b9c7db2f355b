import { ActionIcon, Button, Group, type ActionIconProps, type ButtonProps } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { ArrowDownIcon, ArrowUpIcon, DownloadIcon, PlusIcon, XIcon, type LucideIcon } from 'lucide-react';
import type { ReactNode } from 'react';
import { commonText, desktopText } from '../i18n/texts';
import { showError } from './feedback';

interface IconButtonProps extends ActionIconProps {
  icon: LucideIcon;
  label: string;
  isPressed?: boolean;
  onClick?: () => void;
}

export function IconButton({ icon: Icon, label, isPressed, ...props }: IconButtonProps): ReactNode {
  return (
    <ActionIcon
      size={32}
      variant={isPressed ? 'light' : 'subtle'}
      color={isPressed ? 'primary' : 'neutral'}
      title={label}
      aria-label={label}
      aria-pressed={isPressed}
      bg={props.disabled ? 'none' : undefined}
      {...props}
    >
      <Icon size={18} />
    </ActionIcon>
  );
}

/** Shows a spinner while its action runs, and a message if it fails. */
export function ActionButton({ action, ...props }: ButtonProps & { action: () => Promise<unknown> }): ReactNode {
  const { mutate, isPending } = useMutation({ mutationFn: action, onError: showError });
  return <Button variant="default" loading={isPending} onClick={() => mutate()} {...props} />;
}

export function AddButton(props: ButtonProps & { onClick?: () => void }): ReactNode {
  return <Button variant="filled" leftSection={<PlusIcon size={16} />} {...props} />;
}

export function DownloadButton({
  children = desktopText.download,
  ...props
}: ButtonProps & { href: string; onClick?: () => void }): ReactNode {
  return (
    <Button component="a" download variant="default" leftSection={<DownloadIcon size={16} />} {...props}>
      {children}
    </Button>
  );
}

interface OrderButtonsProps {
  index: number;
  count: number;
  onMove: (offset: number) => void;
  onRemove: () => void;
}

export function OrderButtons({ index, count, onMove, onRemove }: OrderButtonsProps): ReactNode {
  return (
    <Group gap={0} wrap="nowrap">
      <IconButton icon={ArrowUpIcon} label={commonText.moveUp} disabled={index === 0} onClick={() => onMove(-1)} />
      <IconButton
        icon={ArrowDownIcon}
        label={commonText.moveDown}
        disabled={index === count - 1}
        onClick={() => onMove(1)}
      />
      <IconButton icon={XIcon} label={commonText.remove} onClick={onRemove} />
    </Group>
  );
}
