import { spacing } from '@project-documentation/design-tokens';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { ScreenProps } from '../../navigation/params';
import { useDependencies } from '../../runtime/hooks';
import { EmptyState, Header, Screen, useBottomInset } from '../../ui';
import type { CaptureFolder } from './capture-folder';
import { MissingFolderState, PermissionGate } from './CaptureGate';
import { RecordingTime, Shutter } from './Shutter';
import { useCapture } from './use-capture';
import { useCaptureFolder } from './use-last-folder';
import { useNewMemoFields } from './use-new-memo-fields';

export function AudioRecorderScreen(props: ScreenProps<'AudioRecorder'>): ReactNode {
  const { t } = useTranslation('capture');
  const folder = useCaptureFolder(props.route.params.folderId);
  return (
    <Screen>
      <Header title={t('audio.title')} />
      {folder ? (
        <PermissionGate name="microphone" folderId={folder.id}>
          <Recorder {...props} folder={folder} />
        </PermissionGate>
      ) : (
        <MissingFolderState folder={folder} />
      )}
    </Screen>
  );
}

function Recorder({ navigation, route, folder }: ScreenProps<'AudioRecorder'> & { folder: CaptureFolder }): ReactNode {
  const { t } = useTranslation('capture');
  const { useAudioRecorder } = useDependencies();
  const { recordAudio, stopRecording } = useAudioRecorder();
  const { getFields } = useNewMemoFields(route.params, folder);
  const { isCapturing, startCapture } = useCapture({
    kind: 'audio',
    getFields,
    stopRecording,
    onSaved: (memoId) => navigation.replace('MemoEditor', { memoIds: [memoId] }),
  });
  const paddingBottom = useBottomInset() + spacing.xl;

  return (
    <>
      <EmptyState icon="mic" title={folder.name} message={t(isCapturing ? 'audio.recording' : 'audio.idle')} />
      <View style={[styles.controls, { paddingBottom }]}>
        <View style={styles.time}>{isCapturing && <RecordingTime variant="title" />}</View>
        <Shutter
          kind="audio"
          isRecording={isCapturing}
          onPress={isCapturing ? stopRecording : () => startCapture(recordAudio)}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  controls: { alignItems: 'center' },
  time: { minHeight: 48 },
});
