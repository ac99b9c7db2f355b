import { LegendList, type LegendListProps, type LegendListRef } from '@legendapp/list/react-native';
import { spacing } from '@project-documentation/design-tokens';
import type { ReactNode, Ref } from 'react';
import { StyleSheet } from 'react-native';
import { useBottomInset } from './Screen';

/** A virtualized list. Its visible rows render again with their parent, so wrap an expensive row in `memo`. */
export function List<Item>(props: LegendListProps<Item> & { ref?: Ref<LegendListRef> }): ReactNode {
  const paddingBottom = useBottomInset() + spacing.xl;
  return (
    <LegendList
      estimatedItemSize={72}
      recycleItems={false}
      extraData={props.renderItem}
      keyboardShouldPersistTaps="handled"
      keyboardDismissMode="on-drag"
      style={styles.list}
      contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ list: { flex: 1 } });
