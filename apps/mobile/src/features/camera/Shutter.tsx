import { radii, touchTargets } from '@project-documentation/design-tokens';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';
import { createStyles, Icon, Text, type TextProps } from '../../ui';
import { formatDuration } from '../files/format-duration';

const ICONS_BY_KIND = { photo: 'camera', video: 'video', audio: 'mic' } as const;

interface ShutterProps {
  kind: keyof typeof ICONS_BY_KIND;
  isRecording: boolean;
  isDisabled?: boolean;
  onPress: () => void;
}

export function Shutter({ kind, isRecording, isDisabled, onPress }: ShutterProps): ReactNode {
  const { t } = useTranslation('capture');
  const styles = useStyles();
  const recordingLabel = t(isRecording ? 'camera.stopRecording' : 'camera.startRecording');
  return (
    <Pressable
      role="button"
      aria-label={kind === 'photo' ? t('camera.takePhoto') : recordingLabel}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.ring, (pressed || isDisabled) && styles.dimmed]}
    >
      <View style={styles.disc}>
        <Icon name={isRecording ? 'square' : ICONS_BY_KIND[kind]} size={28} color="onCapture" isFilled={isRecording} />
      </View>
    </Pressable>
  );
}

/** Counts the seconds since it was mounted. */
export function RecordingTime({ variant }: Pick<TextProps, 'variant'>): ReactNode {
  const styles = useStyles();
  const [elapsedSeconds, setElapsedSeconds] = useState(0);
  useEffect(() => {
    const interval = setInterval(() => setElapsedSeconds((seconds) => seconds + 1), 1000);
    return () => clearInterval(interval);
  }, []);
  return (
    <Text role="timer" variant={variant} color="danger" align="center" style={styles.time}>
      {formatDuration(elapsedSeconds)}
    </Text>
  );
}

const useStyles = createStyles((colors) => ({
  ring: {
    width: touchTargets.shutter,
    height: touchTargets.shutter,
    padding: 3,
    borderWidth: 3,
    borderColor: colors.text,
    borderRadius: radii.full,
  },
  disc: {
    flex: 1,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.full,
    backgroundColor: colors.capture,
  },
  dimmed: { opacity: 0.6 },
  time: { fontVariant: ['tabular-nums'] },
}));
