import { radii, spacing } from '@project-documentation/design-tokens';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View, type LayoutRectangle } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import type { CameraViewProps } from '../../adapters/capture';
import { useDependencies } from '../../runtime/hooks';
import { EmptyState, IconButton } from '../../ui';

const ZOOM_STEP = 0.25;

/** iOS crops a photo to the preview, so the preview has the sensor's aspect ratio. */
const ASPECT_RATIOS = { photo: 4 / 3, video: 16 / 9 };

type ViewfinderProps = Pick<CameraViewProps, 'ref' | 'mode'> & { isLandscape: boolean };

export function Viewfinder({ isLandscape, ...cameraProps }: ViewfinderProps): ReactNode {
  const { t } = useTranslation(['capture', 'common']);
  const { CameraView } = useDependencies();
  const [area, setArea] = useState<Pick<LayoutRectangle, 'width' | 'height'>>({ width: 0, height: 0 });
  const [isTorchOn, setIsTorchOn] = useState(false);
  const [zoom, setZoom] = useState(0);
  const [hasFailed, setHasFailed] = useState(false);

  if (hasFailed) {
    return (
      <EmptyState
        icon="camera"
        title={t('camera.unavailableTitle')}
        message={t('camera.unavailableMessage')}
        action={{ label: t('common:retry'), onPress: () => setHasFailed(false) }}
      />
    );
  }

  const changeZoom = (difference: number): void => setZoom((value) => Math.min(Math.max(value + difference, 0), 1));
  const pinch = Gesture.Pinch()
    .runOnJS(true)
    .onChange(({ scaleChange }) => changeZoom(Math.log(scaleChange) / 2));

  const aspectRatio = isLandscape ? ASPECT_RATIOS[cameraProps.mode] : 1 / ASPECT_RATIOS[cameraProps.mode];
  const width = Math.min(area.width, area.height * aspectRatio);
  return (
    <GestureDetector gesture={pinch}>
      <View style={styles.area} onLayout={(event) => setArea(event.nativeEvent.layout)}>
        <View style={{ width, height: width / aspectRatio }}>
          <CameraView
            {...cameraProps}
            isTorchOn={isTorchOn}
            zoom={zoom}
            onStartFailure={() => setHasFailed(true)}
            style={StyleSheet.absoluteFill}
          />
          <View style={styles.controls}>
            <IconButton
              icon={isTorchOn ? 'flashlight' : 'flashlight-off'}
              label={t(isTorchOn ? 'camera.torchOff' : 'camera.torchOn')}
              color={isTorchOn ? 'warning' : 'text'}
              onPress={() => setIsTorchOn(!isTorchOn)}
            />
            <IconButton
              icon="zoom-in"
              color="text"
              label={t('camera.zoomIn')}
              isDisabled={zoom === 1}
              onPress={() => changeZoom(ZOOM_STEP)}
            />
            <IconButton
              icon="zoom-out"
              color="text"
              label={t('camera.zoomOut')}
              isDisabled={zoom === 0}
              onPress={() => changeZoom(-ZOOM_STEP)}
            />
          </View>
        </View>
      </View>
    </GestureDetector>
  );
}

const styles = StyleSheet.create({
  area: { flex: 1, alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  controls: {
    position: 'absolute',
    right: spacing.sm,
    bottom: spacing.sm,
    borderRadius: radii.md,
    backgroundColor: 'rgba(0, 0, 0, 0.6)',
  },
});
