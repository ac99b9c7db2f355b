import { radii } from '@project-documentation/design-tokens';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Icon } from './Icon';
import type { IconName } from './icons';
import { Text } from './Text';
import { createStyles } from './theme';

const SIZE = 36;

/** A person's initials. It is decorative, so the name must be shown beside it. */
export function Avatar({ name, icon }: { name: string; icon?: IconName }): ReactNode {
  const styles = useStyles();
  const initials = name.split(/\s+/).map(([initial]) => initial);
  return (
    <View aria-hidden style={styles.avatar}>
      {icon ? (
        <Icon name={icon} size={20} color="primary" />
      ) : (
        <Text variant="label" color="primary" allowFontScaling={false}>
          {[initials[0], initials.slice(1).at(-1)].join('').toUpperCase()}
        </Text>
      )}
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  avatar: {
    width: SIZE,
    height: SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.primaryMuted,
  },
}));
