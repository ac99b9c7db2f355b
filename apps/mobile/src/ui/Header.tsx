import { spacing, touchTargets } from '@project-documentation/design-tokens';
import { useNavigation } from '@react-navigation/native';
import { Children, useLayoutEffect, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from './Text';

/** Sets the title of the screen's native header, and shows its children as the header's buttons. */
export function Header({ title, children }: { title: string; children?: ReactNode }): ReactNode {
  const navigation = useNavigation();
  useLayoutEffect(() => {
    const buttonCount = Children.toArray(children).length;
    navigation.setOptions({
      title,
      headerTitle: buttonCount > 1 ? () => <WrappingTitle title={title} buttonCount={buttonCount} /> : undefined,
      headerRight: buttonCount > 0 ? () => <View style={styles.buttons}>{children}</View> : undefined,
    });
  }, [navigation, title, children]);
  return null;
}

/** Beside several buttons, the platform's one-line title would cut most folder names short. */
function WrappingTitle({ title, buttonCount }: { title: string; buttonCount: number }): ReactNode {
  const maxWidth = useWindowDimensions().width - (buttonCount + 1) * touchTargets.minimum - spacing.sm;
  return (
    <Text
      role="heading"
      variant="strong"
      numberOfLines={2}
      allowFontScaling={false}
      style={[styles.title, { maxWidth }]}
    >
      {title}
    </Text>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: 'row', alignItems: 'center' },
  title: { lineHeight: 20, fontWeight: '700' },
});
