import { spacing, touchTargets } from '@project-documentation/design-tokens';
import type { ReactNode } from 'react';
import { Pressable, StyleSheet, View } from 'react-native';
import { FieldErrorText } from './Field';
import { Text } from './Text';
import { createStyles } from './theme';

export interface Action {
  label: string;
  onPress: () => void;
}

/** A compact text button for headings and banners. */
export function LinkButton({ label, onPress, numberOfLines }: Action & { numberOfLines?: number }): ReactNode {
  const styles = useStyles();
  return (
    <Pressable
      role="button"
      onPress={() => onPress()}
      style={({ pressed }) => [styles.link, pressed && styles.pressed]}
    >
      <Text variant="label" color="primary" numberOfLines={numberOfLines}>
        {label}
      </Text>
    </Pressable>
  );
}

interface SectionHeaderProps {
  title?: string;
  action?: Action;
}

export function SectionHeader({ title, action }: SectionHeaderProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.header}>
      {title !== undefined && (
        <Text role="heading" variant="overline" style={styles.title}>
          {title}
        </Text>
      )}
      {action && <LinkButton {...action} />}
    </View>
  );
}

/** A heading above rows. */
export function Section(
  props: SectionHeaderProps & { footer?: string; error?: string; children: ReactNode },
): ReactNode {
  const styles = useStyles();
  return (
    <View>
      <SectionHeader title={props.title} action={props.action} />
      {props.error !== undefined && (
        <Panel>
          <FieldErrorText message={props.error} />
        </Panel>
      )}
      {props.children}
      {props.footer !== undefined && (
        <Text variant="caption" style={styles.footer}>
          {props.footer}
        </Text>
      )}
    </View>
  );
}

/** A padded, edge-to-edge surface for fields and running text. */
export function Panel({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().panel}>{children}</View>;
}

const useStyles = createStyles((colors) => ({
  header: {
    minHeight: spacing.xl,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingTop: spacing.sm,
    paddingHorizontal: spacing.lg,
    backgroundColor: colors.background,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
  title: { flex: 1, paddingVertical: spacing.md },
  link: { minHeight: touchTargets.minimum, minWidth: touchTargets.minimum, flexShrink: 1, justifyContent: 'center' },
  pressed: { opacity: 0.6 },
  footer: { paddingHorizontal: spacing.lg, paddingTop: spacing.sm },
  panel: {
    gap: spacing.lg,
    padding: spacing.lg,
    backgroundColor: colors.surface,
    borderBottomWidth: StyleSheet.hairlineWidth,
    borderColor: colors.border,
  },
}));
