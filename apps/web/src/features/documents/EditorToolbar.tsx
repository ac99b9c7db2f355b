import { ColorSwatch, Divider, Group } from '@mantine/core';
import { MARK_COLORS, type EditorTool } from '@project-documentation/document-editor';
import {
  CheckIcon,
  CircleIcon,
  EraserIcon,
  HandIcon,
  MoveUpRightIcon,
  PenLineIcon,
  SquareIcon,
  TypeIcon,
  type LucideIcon,
} from 'lucide-react';
import type { ReactNode } from 'react';
import { editorText } from '../../i18n/texts';
import { IconButton } from '../../ui/buttons';

const TOOL_ICONS: [EditorTool, LucideIcon][] = [
  ['pan', HandIcon],
  ['ink', PenLineIcon],
  ['arrow', MoveUpRightIcon],
  ['rectangle', SquareIcon],
  ['ellipse', CircleIcon],
  ['text', TypeIcon],
  ['eraser', EraserIcon],
];

interface EditorToolbarProps {
  tool: EditorTool;
  color: string;
  onToolChange: (tool: EditorTool) => void;
  onColorChange: (color: string) => void;
}

export function EditorToolbar({ tool, color, onToolChange, onColorChange }: EditorToolbarProps): ReactNode {
  return (
    <>
      <Group gap={2}>
        {TOOL_ICONS.map(([name, icon]) => (
          <IconButton
            key={name}
            icon={icon}
            label={editorText.tools[name]}
            isPressed={tool === name}
            onClick={() => onToolChange(name)}
          />
        ))}
      </Group>
      <Divider orientation="vertical" />
      {Object.entries(MARK_COLORS).map(([name, value]) => (
        <ColorSwatch
          key={name}
          component="button"
          size={24}
          color={value}
          aria-label={editorText.colors[name as keyof typeof MARK_COLORS]}
          aria-pressed={color === value}
          style={{ cursor: 'pointer', outline: '1px solid var(--borderStrong)' }}
          onClick={() => onColorChange(value)}
        >
          {color === value && <CheckIcon size={14} color="white" />}
        </ColorSwatch>
      ))}
      <Divider orientation="vertical" />
    </>
  );
}
