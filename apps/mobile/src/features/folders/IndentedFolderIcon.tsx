import { spacing } from '@project-documentation/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon, type ColorName } from '../../ui';

/** Deeper folders keep this indent, so that their names still fit. */
const MAX_INDENT_DEPTH = 6;

export function IndentedFolderIcon({ depth, color }: { depth: number; color: ColorName }): ReactNode {
  return (
    <View style={{ marginLeft: Math.min(depth, MAX_INDENT_DEPTH) * spacing.xl }}>
      <Icon name="folder" color={color} />
    </View>
  );
}
