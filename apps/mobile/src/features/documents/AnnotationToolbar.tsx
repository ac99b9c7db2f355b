import { radii, touchTargets } from '@project-documentation/design-tokens';
import { MARK_COLORS, type EditorTool } from '@project-documentation/document-editor';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { createStyles, IconButton, type IconName } from '../../ui';

const TOOLS: [EditorTool, IconName][] = [
  ['ink', 'pen-line'],
  ['arrow', 'arrow-up-right'],
  ['rectangle', 'square'],
  ['ellipse', 'circle'],
  ['text', 'type'],
  ['eraser', 'eraser'],
];

export type MarkColorName = keyof typeof MARK_COLORS;

export function ToolPicker({
  value,
  onChange,
}: {
  value: EditorTool;
  onChange: (tool: EditorTool) => void;
}): ReactNode {
  const { t } = useTranslation('documents');
  return (
    <View style={useStyles().row}>
      {TOOLS.map(([tool, icon]) => (
        <IconButton
          key={tool}
          icon={icon}
          label={t(`tools.${tool}`)}
          color={tool === value ? 'primary' : 'text'}
          isSelected={tool === value}
          onPress={() => onChange(tool)}
        />
      ))}
    </View>
  );
}

interface ColorPickerProps {
  value: MarkColorName;
  onChange: (name: MarkColorName) => void;
  /** Shown beside the current colour, and hidden while all colours are shown. */
  children: ReactNode;
}

export function ColorPicker({ value, onChange, children }: ColorPickerProps): ReactNode {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const [isOpen, setIsOpen] = useState(false);
  const names = isOpen ? (Object.keys(MARK_COLORS) as MarkColorName[]) : [value];
  return (
    <View style={styles.row}>
      {names.map((name) => (
        <Pressable
          key={name}
          role="button"
          aria-label={t(`colors.${name}`)}
          aria-selected={name === value}
          onPress={() => {
            onChange(name);
            setIsOpen(!isOpen);
          }}
          style={({ pressed }) => [styles.colorButton, (pressed || (isOpen && name === value)) && styles.selected]}
        >
          <View style={[styles.swatch, { backgroundColor: MARK_COLORS[name] }]} />
        </Pressable>
      ))}
      {!isOpen && children}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  row: {
    flexGrow: 1,
    minHeight: touchTargets.minimum + 4,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
  },
  colorButton: {
    width: touchTargets.minimum,
    height: touchTargets.minimum,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.md,
  },
  selected: { backgroundColor: colors.primaryMuted },
  swatch: { width: 28, height: 28, borderWidth: 1, borderColor: colors.borderStrong, borderRadius: radii.full },
}));
