import { radii, spacing } from '@project-documentation/design-tokens';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { Banner } from './Banner';
import { MAX_CONTENT_WIDTH, ThemeOverride, useThemeName } from './theme';

const DURATION_MS_BY_TONE = { success: 3_000, warning: 7_000, danger: 7_000 };
const HEADER_HEIGHT = 64;

export interface ToastContent {
  message: string;
  tone: keyof typeof DURATION_MS_BY_TONE;
}

/** Appears in the opposite theme under the header, where neither the keyboard nor a hand covers it. */
export function Toast({ content, onClose }: { content: ToastContent; onClose: () => void }): ReactNode {
  const isDark = useThemeName() === 'dark';
  const { top } = useSafeAreaInsets();
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(content.message);
    const timeout = setTimeout(onClose, DURATION_MS_BY_TONE[content.tone]);
    return () => clearTimeout(timeout);
  }, [content, onClose]);

  const toast = (
    <View style={[styles.container, { top: top + HEADER_HEIGHT }]}>
      <Pressable accessible={false} onPress={onClose} style={styles.toast}>
        <ThemeOverride value={isDark ? 'light' : 'dark'}>
          <Banner {...content} />
        </ThemeOverride>
      </Pressable>
    </View>
  );
  if (Platform.OS !== 'ios') return toast;
  // Native sheets lie above the root view on iOS.
  return <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>{toast}</FullWindowOverlay>;
}

const styles = StyleSheet.create({
  container: {
    position: 'absolute',
    left: spacing.lg,
    right: spacing.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  toast: {
    width: '100%',
    maxWidth: MAX_CONTENT_WIDTH,
    overflow: 'hidden',
    borderRadius: radii.md,
  },
});
