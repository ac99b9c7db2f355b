import { spacing } from '@project-documentation/design-tokens';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { useBottomInset } from './Screen';
import { SheetHeader } from './Sheet';
import { useColors } from './theme';

/** The content of a screen that is presented as a native form sheet. */
export function SheetScreen({ title, children }: { title: string; children: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const colors = useColors();
  const paddingBottom = useBottomInset() + spacing.xl;
  // On iOS, react-native-screens sizes a sheet's ScrollView only if it is a direct child after at most one header.
  return (
    <>
      <SheetHeader title={title} onClose={() => navigation.goBack()} />
      <ScrollView
        nestedScrollEnabled
        automaticallyAdjustKeyboardInsets
        keyboardShouldPersistTaps="handled"
        style={{ backgroundColor: colors.background }}
        contentContainerStyle={{ flexGrow: 1, paddingBottom }}
      >
        {children}
      </ScrollView>
    </>
  );
}
