import { spacing } from '@project-documentation/design-tokens';
import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { useContext, useState, type ReactNode } from 'react';
import { ScrollView, StyleSheet, View, type ScrollViewProps } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { createStyles, MAX_CONTENT_WIDTH } from './theme';

/** The height of the home indicator, unless a tab bar already covers it. */
export function useBottomInset(): number {
  const { bottom } = useSafeAreaInsets();
  return useContext(BottomTabBarHeightContext) === undefined ? bottom : 0;
}

/** The bar at the bottom of a screen that holds its main action. */
function Footer({ children }: { children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.footer, { paddingBottom: useBottomInset() }]}>
      <View style={[styles.column, styles.footerContent]}>{children}</View>
    </View>
  );
}

/** A ruled surface under the header, for a search field, filters or a breadcrumb. */
export function Toolbar({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().toolbar}>{children}</View>;
}

/** Aligns a field in a Toolbar with the rows below it. */
export function Inset({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().inset}>{children}</View>;
}

interface ScreenProps {
  children: ReactNode;
  footer?: ReactNode;
}

/** For content that scrolls by itself, such as a List. */
export function Screen({ children, footer }: ScreenProps): ReactNode {
  const styles = useStyles();
  const { left, right } = useSafeAreaInsets();
  return (
    <View style={[styles.screen, { paddingLeft: left, paddingRight: right }]}>
      <View style={styles.screen}>{children}</View>
      {footer ? <Footer>{footer}</Footer> : null}
    </View>
  );
}

export function ScrollScreen(props: ScreenProps & Pick<ScrollViewProps, 'refreshControl'>): ReactNode {
  const styles = useStyles();
  const paddingBottom = useBottomInset() + spacing.xl;
  return (
    <Screen footer={props.footer}>
      <ScrollView
        refreshControl={props.refreshControl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.scrollContent, { paddingBottom }]}
      >
        {props.children}
      </ScrollView>
    </Screen>
  );
}

/** Keeps the focused input and the footer above the keyboard. Put fields in a Panel. */
export function FormScreen({ children, footer }: ScreenProps): ReactNode {
  const styles = useStyles();
  const bottomInset = useBottomInset();
  const [footerHeight, setFooterHeight] = useState(0);
  return (
    <Screen>
      <KeyboardAwareScrollView
        bottomOffset={footerHeight + spacing.xl}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="interactive"
        contentContainerStyle={[styles.scrollContent, styles.column, { paddingBottom: bottomInset + spacing.xl }]}
      >
        {children}
      </KeyboardAwareScrollView>
      {footer ? (
        <KeyboardStickyView
          offset={{ opened: bottomInset }}
          onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
        >
          <Footer>{footer}</Footer>
        </KeyboardStickyView>
      ) : null}
    </Screen>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  inset: { paddingHorizontal: spacing.lg, paddingTop: spacing.md, paddingBottom: spacing.xs },
  scrollContent: { flexGrow: 1 },
  column: { width: '100%', maxWidth: MAX_CONTENT_WIDTH, alignSelf: 'center' },
  toolbar: { backgroundColor: colors.surface, borderBottomWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  footer: { backgroundColor: colors.surface, borderTopWidth: StyleSheet.hairlineWidth, borderColor: colors.border },
  footerContent: { gap: spacing.sm, paddingHorizontal: spacing.lg, paddingVertical: spacing.sm },
}));
