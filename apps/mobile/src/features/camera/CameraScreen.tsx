import { spacing, touchTargets } from '@project-documentation/design-tokens';
import { LIMITS } from '@project-documentation/domain';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useCallback, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import type { CameraHandle } from '../../adapters/capture';
import type { ScreenProps } from '../../navigation/params';
import { Badge, Button, IconButton, Inline, Stack, Text, ThemeOverride } from '../../ui';
import type { CaptureFolder } from './capture-folder';
import { MissingFolderState, PermissionGate } from './CaptureGate';
import { ShotStrip } from './ShotStrip';
import { RecordingTime, Shutter } from './Shutter';
import { useCapture } from './use-capture';
import { useCaptureFolder } from './use-last-folder';
import { useNewMemoFields } from './use-new-memo-fields';
import { Viewfinder } from './Viewfinder';

/** A recorder writes its index after it has reached the size limit. */
const MAX_RECORDING_BYTES = LIMITS.maxFileSizeBytes * 0.98;
const SHOT_SIZE = touchTargets.minimum + spacing.xs;

export function CameraScreen(props: ScreenProps<'Camera'>): ReactNode {
  const { t } = useTranslation(['common', 'capture']);
  const folder = useCaptureFolder(props.route.params.folderId);
  const [memoIds, setMemoIds] = useState<string[]>([]);
  const isFocused = useIsFocused();

  function handleSaved(memoId: string): void {
    if (props.route.params.isDefect) props.navigation.replace('MemoEditor', { memoIds: [memoId] });
    else setMemoIds((ids) => [...ids, memoId]);
  }

  return (
    <ThemeOverride value="dark">
      {isFocused && <StatusBar style="light" />}
      <SafeAreaView style={styles.screen}>
        <Inline style={styles.header}>
          <IconButton icon="x" color="text" label={t('close')} onPress={() => props.navigation.goBack()} />
          <Stack fill>
            <Text role="heading" variant="strong" numberOfLines={1}>
              {folder?.name}
            </Text>
            <Text variant="caption" numberOfLines={1}>
              {folder?.projectName}
            </Text>
          </Stack>
          {memoIds.length > 0 && (
            <Badge tone="success" icon="check" label={t('capture:camera.saved', { count: memoIds.length })} />
          )}
        </Inline>
        {folder ? (
          <PermissionGate name="camera" folderId={folder.id}>
            <Camera {...props} folder={folder} memoIds={memoIds} onSaved={handleSaved} />
          </PermissionGate>
        ) : (
          <MissingFolderState folder={folder} />
        )}
      </SafeAreaView>
    </ThemeOverride>
  );
}

interface CameraProps extends ScreenProps<'Camera'> {
  folder: CaptureFolder;
  memoIds: string[];
  onSaved: (memoId: string) => void;
}

function Camera({ navigation, route, folder, memoIds, onSaved }: CameraProps): ReactNode {
  const { t } = useTranslation(['common', 'capture']);
  const { width, height } = useWindowDimensions();
  const isFocused = useIsFocused();
  const [mode, setMode] = useState(route.params.mode ?? 'photo');
  const [camera, setCamera] = useState<CameraHandle | null>(null);
  const { getPosition, getFields } = useNewMemoFields(route.params, folder, true);
  const stopRecording = useCallback(() => camera?.stopRecording(), [camera]);
  const { isCapturing, startCapture } = useCapture({ kind: mode, getFields, stopRecording, onSaved });
  const isRecording = mode === 'video' && isCapturing;
  const otherMode = mode === 'photo' ? 'video' : 'photo';
  const isLandscape = width > height;

  // Android fixes a video's rotation when the camera starts, so turning the phone restarts it, except in a recording.
  const [startedInLandscape, setStartedInLandscape] = useState(isLandscape);
  if (mode === 'video' && !isRecording && startedInLandscape !== isLandscape) setStartedInLandscape(isLandscape);

  function handleShutter(): void {
    if (isRecording) stopRecording();
    else if (camera)
      startCapture(() =>
        mode === 'photo' ? camera.takePhoto(getPosition()) : camera.recordVideo(MAX_RECORDING_BYTES),
      );
  }

  // Only one camera preview can be active, and it keeps the sensor on, so it exists only while the screen is in front.
  const viewfinder = isFocused && (
    <Viewfinder key={`${mode}-${startedInLandscape}`} ref={setCamera} mode={mode} isLandscape={isLandscape} />
  );
  return (
    <View style={[styles.screen, isLandscape && styles.row]}>
      <Stack fill>
        {mode === 'video' ? (
          <PermissionGate name="microphone" folderId={folder.id}>
            {viewfinder}
          </PermissionGate>
        ) : (
          viewfinder
        )}
      </Stack>
      <Stack gap="lg" padding="md" style={isLandscape ? styles.sidePanel : styles.bottomPanel}>
        <Inline style={styles.shots}>
          {isRecording ? (
            <RecordingTime variant="heading" />
          ) : (
            memoIds.length > 0 && (
              <>
                <Stack fill>
                  <ShotStrip
                    memoIds={memoIds}
                    size={SHOT_SIZE}
                    onPress={(id) => !isCapturing && navigation.navigate('MemoEditor', { memoIds: [id] })}
                  />
                </Stack>
                <Button
                  variant="secondary"
                  icon="tag"
                  label={t('capture:camera.describe')}
                  isDisabled={isCapturing}
                  onPress={() => navigation.replace('MemoEditor', { memoIds })}
                />
              </>
            )
          )}
        </Inline>
        <Inline gap="xl">
          <Stack fill style={styles.sideButton}>
            {!isRecording && (
              <IconButton
                icon={otherMode === 'video' ? 'video' : 'camera'}
                color="text"
                label={t(`capture:camera.switchTo.${otherMode}`)}
                isDisabled={isCapturing}
                onPress={() => setMode(otherMode)}
              />
            )}
          </Stack>
          <Shutter kind={mode} isRecording={isRecording} isDisabled={!camera} onPress={handleShutter} />
          <Stack fill style={styles.sideButton}>
            {memoIds.length > 0 && !isRecording && <Button label={t('done')} onPress={() => navigation.goBack()} />}
          </Stack>
        </Inline>
      </Stack>
    </View>
  );
}

const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: 'black' },
  header: { paddingLeft: spacing.xs, paddingRight: spacing.lg, paddingVertical: spacing.xs },
  row: { flexDirection: 'row' },
  bottomPanel: { width: '100%', maxWidth: 480, alignSelf: 'center' },
  sidePanel: { width: 350, justifyContent: 'flex-end' },
  sideButton: { alignItems: 'center' },
  shots: { minHeight: SHOT_SIZE, justifyContent: 'center' },
});
