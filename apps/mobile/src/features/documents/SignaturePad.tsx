import { palettes, radii, spacing } from '@project-documentation/design-tokens';
import { LIMITS } from '@project-documentation/domain';
import { describeFieldError } from '@project-documentation/translations';
import { useRef, useState, type ReactNode, type Ref } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, Modal, StyleSheet, useWindowDimensions, View, type GestureResponderEvent } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Path, Svg } from 'react-native-svg';
import { useLanguage } from '../../i18n/use-language';
import { useCurrentUser, useDependencies } from '../../runtime/hooks';
import {
  Button,
  createStyles,
  IconButton,
  Inline,
  Stack,
  Text,
  TextField,
  ThemeOverride,
  ToastOutlet,
  useDialogs,
} from '../../ui';
import { buildSignaturePath, getSignatureBounds, STROKE_WIDTH, type Point, type Stroke } from './signature-path';

const STAMP_SIZE = 280;

export interface Signature {
  signerName: string;
  pngBase64: string;
}

interface SignaturePadProps {
  defaultName: string;
  onDone: (signature: Signature) => void;
  onClose: () => void;
}

/** Covers the whole screen, in any orientation. */
export function SignaturePad({ defaultName, onDone, onClose }: SignaturePadProps): ReactNode {
  const { t } = useTranslation(['documents', 'common', 'plans']);
  const language = useLanguage();
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { width, height } = useWindowDimensions();
  const { renderSvgAsPng } = useDependencies();
  const { runAction } = useDialogs();
  const { displayName } = useCurrentUser();
  const stampRef = useRef<Svg>(null);
  const [strokes, setStrokes] = useState<Stroke[]>([]);
  const [name, setName] = useState(defaultName);
  const [wasSubmitted, setWasSubmitted] = useState(false);
  const signerName = name.trim();

  async function submitSignature(): Promise<void> {
    setWasSubmitted(true);
    if (signerName && stampRef.current) onDone({ signerName, pngBase64: await renderSvgAsPng(stampRef.current) });
  }

  const isLandscape = width > height;
  const buttons = (
    <Inline>
      <Button
        variant="secondary"
        label={t('clearSignature')}
        isDisabled={strokes.length === 0}
        onPress={() => setStrokes([])}
      />
      <Button
        fill
        label={t('common:done')}
        isDisabled={strokes.length === 0}
        onPress={() => runAction(submitSignature)}
      />
    </Inline>
  );
  return (
    <Modal
      statusBarTranslucent
      navigationBarTranslucent
      supportedOrientations={['portrait', 'landscape']}
      onRequestClose={onClose}
    >
      <View
        style={[
          styles.screen,
          {
            paddingTop: insets.top,
            paddingBottom: insets.bottom,
            paddingLeft: insets.left,
            paddingRight: insets.right,
          },
        ]}
      >
        <Stack fill gap="sm" padding="md">
          <Inline style={styles.header}>
            <IconButton icon="x" color="text" label={t('common:close')} onPress={onClose} />
            <Stack fill>
              <TextField
                isLabelHidden
                label={t('signerName')}
                placeholder={t('signerName')}
                autoCapitalize="words"
                autoCorrect={false}
                maxLength={LIMITS.maxNameLength}
                error={wasSubmitted && !signerName ? describeFieldError({ code: 'required' }, language) : undefined}
                trailing={
                  !name && <IconButton icon="user" label={t('plans:useOwnName')} onPress={() => setName(displayName)} />
                }
                value={name}
                onChangeText={setName}
              />
            </Stack>
            {isLandscape && buttons}
          </Inline>
          <DrawingArea strokes={strokes} stampRef={stampRef} onChange={setStrokes} />
          <Text variant="caption">{t('signatureNotice')}</Text>
          {!isLandscape && buttons}
        </Stack>
      </View>
      <ToastOutlet />
    </Modal>
  );
}

interface DrawingAreaProps {
  strokes: Stroke[];
  stampRef: Ref<Svg>;
  onChange: (getStrokes: (strokes: Stroke[]) => Stroke[]) => void;
}

function DrawingArea({ strokes, stampRef, onChange }: DrawingAreaProps): ReactNode {
  const { t } = useTranslation('documents');
  const styles = useStyles();
  const getPoint = ({ nativeEvent }: GestureResponderEvent): Point => ({
    x: nativeEvent.locationX,
    y: nativeEvent.locationY,
  });

  function startStroke(point: Point): void {
    Keyboard.dismiss();
    onChange((current) => [...current, [point]]);
  }
  function extendStroke(point: Point): void {
    onChange((current) => [...current.slice(0, -1), [...(current.at(-1) ?? []), point]]);
  }

  const bounds = getSignatureBounds(strokes);
  const scale = STAMP_SIZE / Math.max(bounds.width, bounds.height);
  const ink = (
    <Path
      d={buildSignaturePath(strokes)}
      fill="none"
      stroke={palettes.light.primary}
      strokeWidth={STROKE_WIDTH}
      strokeLinecap="round"
      strokeLinejoin="round"
    />
  );
  return (
    <View
      accessible
      aria-label={t('signHere')}
      onStartShouldSetResponder={() => true}
      onResponderTerminationRequest={() => false}
      onResponderGrant={(event) => startStroke(getPoint(event))}
      onResponderMove={(event) => extendStroke(getPoint(event))}
      style={styles.area}
    >
      {/* The stamp is this cropped copy. Android exports only a view that it has drawn, so the paper covers it. */}
      {strokes.length > 0 && (
        <Svg
          ref={stampRef}
          width={Math.ceil(bounds.width * scale)}
          height={Math.ceil(bounds.height * scale)}
          viewBox={[bounds.x, bounds.y, bounds.width, bounds.height].join(' ')}
          style={styles.stamp}
        >
          {ink}
        </Svg>
      )}
      <View style={styles.paper}>
        <ThemeOverride value="light">
          <View style={styles.baseline}>
            <Text variant="caption" selectable={false}>
              {t('signHere')}
            </Text>
          </View>
        </ThemeOverride>
        <Svg width="100%" height="100%" style={StyleSheet.absoluteFill}>
          {ink}
        </Svg>
      </View>
    </View>
  );
}

const useStyles = createStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  header: { alignItems: 'flex-start' },
  area: {
    flex: 1,
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.borderStrong,
    borderRadius: radii.md,
    pointerEvents: 'box-only',
  },
  stamp: { position: 'absolute' },
  paper: { ...StyleSheet.absoluteFill, backgroundColor: 'white', pointerEvents: 'none' },
  baseline: {
    position: 'absolute',
    top: '66%',
    left: spacing.xl,
    right: spacing.xl,
    paddingTop: spacing.xs,
    borderTopWidth: 1,
    borderColor: palettes.light.borderStrong,
  },
}));
