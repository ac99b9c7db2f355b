import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { spacing } from '@project-documentation/design-tokens';
import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useBottomInset } from './Screen';

/** A virtualized list. A row renders again only when its item or extraData changes. */
export function List<Item>(props: LegendListProps<Item> & { ref?: Ref<LegendListRef> }): ReactNode {
  const paddingBottom = useBottomInset() + spacing.xl;
  return (
    <LegendList
      estimatedItemSize={72}
      recycleItems={false}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.list}
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
