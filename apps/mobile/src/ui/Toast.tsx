import { radii, spacing } from '@project-documentation/design-tokens';
import { createContext, useCallback, useContext, useEffect, useId, useMemo, useState, type ReactNode } from 'react';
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

interface ToastProps {
  content: ToastContent | null;
  onClose: () => void;
}

interface ToastState extends ToastProps {
  topOutletId: string | undefined;
  /** Returns the function that removes the outlet. */
  addOutlet: (outletId: string) => () => void;
}

const ToastContext = createContext<ToastState | null>(null);

/** Shows the toast in the outlet that was mounted last, and without one above its children. */
export function ToastProvider({ content, onClose, children }: ToastProps & { children: ReactNode }): ReactNode {
  const [outletIds, setOutletIds] = useState<string[]>([]);
  const topOutletId = outletIds.at(-1);
  const addOutlet = useCallback((outletId: string) => {
    setOutletIds((ids) => [...ids, outletId]);
    return () => setOutletIds((ids) => ids.filter((id) => id !== outletId));
  }, []);
  const state = useMemo(
    () => ({ content, onClose, topOutletId, addOutlet }),
    [content, onClose, topOutletId, addOutlet],
  );

  useEffect(() => {
    if (!content) return;
    AccessibilityInfo.announceForAccessibility(content.message);
    const timeout = setTimeout(onClose, DURATION_MS_BY_TONE[content.tone]);
    return () => clearTimeout(timeout);
  }, [content, onClose]);

  return (
    <ToastContext value={state}>
      {children}
      {topOutletId === undefined && <Toast content={content} onClose={onClose} />}
    </ToastContext>
  );
}

/** The last child of every Modal. On Android a Modal is a window of its own, which covers the root view's toast. */
export function ToastOutlet(): ReactNode {
  const outletId = useId();
  const state = useContext(ToastContext);
  const addOutlet = state?.addOutlet;
  useEffect(() => addOutlet?.(outletId), [addOutlet, outletId]);
  return state?.topOutletId === outletId && <Toast content={state.content} onClose={state.onClose} />;
}

/** Appears in the opposite theme under the header, where neither the keyboard nor a hand covers it. */
function Toast({ content, onClose }: ToastProps): ReactNode {
  const isDark = useThemeName() === 'dark';
  const { top } = useSafeAreaInsets();
  if (!content) return null;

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
