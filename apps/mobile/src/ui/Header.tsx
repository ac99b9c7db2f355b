import { useNavigation } from '@react-navigation/native';
import { useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

/** Sets the title of the screen's native header, and shows its children as the header's buttons. */
export function Header({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    navigation.setOptions({
      title,
      headerRight: children ? () => <View style={styles.buttons}>{children}</View> : undefined,
    });
  }, [navigation, title, children]);
  return null;
}

const styles = StyleSheet.create({ buttons: { flexDirection: 'row', alignItems: 'center' } });
