import { spacing } from '@project-documentation/design-tokens';
import { Image } from 'expo-image';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { fitContainer, Gallery } from 'react-native-zoom-toolkit';

export interface Size {
  width: number;
  height: number;
}

interface PhotoPagerProps {
  ids: string[];
  initialIndex?: number;
  renderPhoto: (id: string, frameSize: Size) => ReactElement;
  onIndexChange?: (index: number) => void;
  onZoomBegin?: (index: number) => void;
}

/** Pinch and double-tap zoom, and swiping between photos. */
export function PhotoPager({ ids, renderPhoto, ...galleryProps }: PhotoPagerProps): ReactNode {
  const [frameSize, setFrameSize] = useState<Size>(useWindowDimensions());
  return (
    <View onLayout={(event) => setFrameSize(event.nativeEvent.layout)} style={styles.frame}>
      <Gallery
        data={ids}
        keyExtractor={(id) => id}
        renderItem={(id) => renderPhoto(id, frameSize)}
        windowSize={3}
        maxScale={10}
        gap={spacing.lg}
        {...galleryProps}
      />
    </View>
  );
}

/** Is exactly as large as the visible picture, which keeps a zoomed photo from being panned out of view. */
export function FittedPhoto({ uri, label, frameSize }: { uri: string; label: string; frameSize: Size }): ReactNode {
  const [aspectRatio, setAspectRatio] = useState<number>();
  return (
    <Image
      source={uri}
      alt={label}
      contentFit="contain"
      allowDownscaling={false}
      cachePolicy="none"
      onLoad={({ source }) => setAspectRatio(source.width / source.height)}
      style={fitContainer(aspectRatio ?? frameSize.width / frameSize.height, frameSize)}
    />
  );
}

const styles = StyleSheet.create({ frame: { flex: 1, overflow: 'hidden', backgroundColor: 'black' } });
