import { radii, spacing } from '@project-documentation/design-tokens';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, Keyboard, Modal, Platform, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { IconButton } from './Button';
import { Stack } from './Stack';
import { Text } from './Text';
import { createStyles, MAX_CONTENT_WIDTH } from './theme';
import { ToastOutlet } from './Toast';

/**
 * On iOS a Modal is a view controller, and nothing else can be presented while it closes. A window overlay lets a
 * sheet's action open the file picker or the share sheet at once.
 */
function Overlay({ onClose, children }: { onClose: () => void; children: ReactNode }): ReactNode {
  if (Platform.OS === 'ios') return <FullWindowOverlay>{children}</FullWindowOverlay>;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent onRequestClose={onClose}>
      {children}
      <ToastOutlet />
    </Modal>
  );
}

export function SheetHeader({ title, onClose }: { title: string; onClose: () => void }): ReactNode {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <View collapsable={false} style={styles.header}>
      <Text role="heading" variant="heading" numberOfLines={3} style={styles.fill}>
        {title}
      </Text>
      <IconButton icon="x" color="textMuted" label={t('close')} onPress={onClose} />
    </View>
  );
}

interface SheetProps {
  title: string;
  onClose: () => void;
  children?: ReactNode;
  footer?: ReactNode;
  /** Takes the full height, for children that scroll by themselves. */
  isFullHeight?: boolean;
}

/** A bottom sheet for a choice or a short input that belongs to the open screen. It is open while it is rendered. */
export function Sheet({ title, onClose, children, footer, isFullHeight }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    Animated.timing(progress, { toValue: 1, duration: 160, useNativeDriver: true }).start();
  }, [progress]);
  const positionStyle = {
    marginTop: insets.top + spacing.xl,
    paddingBottom: insets.bottom,
    transform: [{ translateY: progress.interpolate({ inputRange: [0, 1], outputRange: [80, 0] }) }],
  };

  return (
    <Overlay onClose={onClose}>
      <KeyboardAvoidingView behavior="padding" keyboardVerticalOffset={-insets.bottom} style={styles.backdrop}>
        {/* A tap that is meant to hide the keyboard must not discard the sheet's input. */}
        <Pressable
          accessible={false}
          onPress={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          role="dialog"
          aria-modal
          onAccessibilityEscape={onClose}
          style={[styles.sheet, isFullHeight && styles.fill, positionStyle]}
        >
          <SheetHeader title={title} onClose={onClose} />
          {isFullHeight ? children : <ScrollView keyboardShouldPersistTaps="handled">{children}</ScrollView>}
          {footer ? (
            <Stack gap="sm" padding="lg">
              {footer}
            </Stack>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Overlay>
  );
}

const useStyles = createStyles((colors) => ({
  backdrop: { flex: 1, justifyContent: 'flex-end', backgroundColor: 'rgba(0, 0, 0, 0.5)' },
  sheet: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    flexShrink: 1,
    alignSelf: 'center',
    overflow: 'hidden',
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
    borderTopLeftRadius: radii.lg,
    borderTopRightRadius: radii.lg,
    backgroundColor: colors.surface,
  },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    padding: spacing.sm,
    paddingLeft: spacing.lg,
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  fill: { flex: 1 },
}));
