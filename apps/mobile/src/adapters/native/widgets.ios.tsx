import { HStack, Image, Link, Spacer, Text, VStack } from '@expo/ui/swift-ui';
import {
  background,
  containerBackground,
  cornerRadius,
  font,
  foregroundStyle,
  frame,
  lineLimit,
  padding,
  widgetURL,
} from '@expo/ui/swift-ui/modifiers';
import { palettes } from '@project-documentation/design-tokens';
import { createWidget, type WidgetEnvironment } from 'expo-widgets';
import type { JSX } from 'react';
import type { Widgets, WidgetSnapshot } from '../widgets';
import { WIDGET_NAME } from './native-names';

/** Empty while the system shows a placeholder. */
type WidgetProps = Partial<{ snapshot: WidgetSnapshot; themes: typeof palettes }>;

/**
 * The `widget` directive turns this function into source text that runs in the widget extension. It can use only its
 * arguments and the exports of @expo/ui/swift-ui.
 */
function QuickAccessWidget({ snapshot, themes }: WidgetProps, environment: WidgetEnvironment): JSX.Element {
  'widget';
  if (!snapshot || !themes)
    return <Image systemName="camera.fill" modifiers={[containerBackground('clear', 'widget')]} />;
  const { capture, favorites, emptyText } = snapshot;
  const colors = environment.colorScheme === 'dark' ? themes.dark : themes.light;
  // A tinted home screen paints everything opaque in one colour, which would hide the text on a solid fill.
  const isTinted = (environment.widgetRenderingMode ?? 'fullColor') !== 'fullColor';
  const captureFill = isTinted ? `${colors.capture}33` : colors.capture;
  // The layout is passed as JSON, which has no Infinity.
  const fillSpace = frame({ maxWidth: 1000, maxHeight: 1000, alignment: 'leading' });

  const captureContent = (
    <VStack alignment="leading" spacing={2} modifiers={[fillSpace, foregroundStyle(colors.onCapture)]}>
      <Image systemName="camera.fill" size={28} color={colors.onCapture} />
      <Spacer />
      <Text modifiers={[font({ size: 15, weight: 'semibold' })]}>{capture.title}</Text>
      <Text modifiers={[font({ size: 12 }), lineLimit(2)]}>{capture.subtitle}</Text>
    </VStack>
  );
  if (environment.widgetFamily === 'systemSmall') {
    return (
      <VStack modifiers={[widgetURL(capture.url), containerBackground(colors.capture, 'widget')]}>
        {captureContent}
      </VStack>
    );
  }

  return (
    <HStack spacing={12} modifiers={[containerBackground(colors.surface, 'widget')]}>
      <Link destination={capture.url}>
        <VStack modifiers={[padding({ all: 10 }), frame({ width: 132 }), background(captureFill), cornerRadius(12)]}>
          {captureContent}
        </VStack>
      </Link>
      <VStack alignment="leading" spacing={4} modifiers={[fillSpace]}>
        {favorites.length === 0 && (
          <Text modifiers={[font({ size: 13 }), foregroundStyle(colors.textMuted)]}>{emptyText}</Text>
        )}
        {favorites.slice(0, 3).map(({ title, subtitle, url }) => (
          <Link key={url} destination={url}>
            <VStack alignment="leading" modifiers={[fillSpace]}>
              <Text modifiers={[font({ size: 15, weight: 'semibold' }), foregroundStyle(colors.text), lineLimit(1)]}>
                {title}
              </Text>
              <Text modifiers={[font({ size: 12 }), foregroundStyle(colors.textMuted), lineLimit(1)]}>{subtitle}</Text>
            </VStack>
          </Link>
        ))}
      </VStack>
    </HStack>
  );
}

export function createWidgets(): Widgets {
  const widget = createWidget(WIDGET_NAME, QuickAccessWidget);
  return { publishSnapshot: (snapshot) => Promise.resolve(widget.updateSnapshot({ snapshot, themes: palettes })) };
}
