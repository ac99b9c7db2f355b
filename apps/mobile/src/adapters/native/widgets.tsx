// The Android widget. widgets.ios.tsx takes its place on iOS, where SwiftUI is available.

import { fontSizes, palettes, radii, spacing, touchTargets, type Palette } from '@project-documentation/design-tokens';
import type { JSX } from 'react';
import { PixelRatio } from 'react-native';
import {
  FlexWidget,
  registerWidgetTaskHandler,
  requestWidgetUpdate,
  TextWidget,
  type HexColor,
  type WidgetInfo,
  type WidgetRepresentation,
} from 'react-native-android-widget';
import type { WidgetLink, Widgets, WidgetSnapshot } from '../widgets';
import { preferences } from './storage';
import { WIDGET_NAME } from './native-names';

const STORAGE_KEY = 'widgetSnapshot';

type WidgetColors = Record<keyof Palette, HexColor>;

/** The text follows the system's font size. */
const getRowHeight = (): number => Math.round(touchTargets.minimum * Math.max(PixelRatio.getFontScale(), 1));

function renderLink({ title, subtitle, url }: WidgetLink, color: HexColor, backgroundColor: HexColor): JSX.Element {
  return (
    <FlexWidget
      key={url}
      clickAction="OPEN_URI"
      clickActionData={{ uri: url }}
      accessibilityLabel={`${title}, ${subtitle}`}
      style={{
        width: 'match_parent',
        height: getRowHeight(),
        justifyContent: 'center',
        paddingHorizontal: spacing.md,
        borderRadius: radii.md,
        backgroundColor,
      }}
    >
      <TextWidget
        text={title}
        maxLines={1}
        truncate="END"
        style={{ color, fontSize: fontSizes.secondary, fontWeight: '600' }}
      />
      {subtitle !== '' && (
        <TextWidget text={subtitle} maxLines={1} truncate="END" style={{ color, fontSize: fontSizes.caption }} />
      )}
    </FlexWidget>
  );
}

function renderSnapshot(snapshot: WidgetSnapshot, { height }: WidgetInfo): WidgetRepresentation {
  const favoriteCount = Math.max(Math.floor((height - 2 * spacing.sm) / getRowHeight()) - 1, 0);
  const renderTheme = (colors: WidgetColors): JSX.Element => (
    <FlexWidget
      clickAction="OPEN_APP"
      style={{
        width: 'match_parent',
        height: 'match_parent',
        padding: spacing.sm,
        borderRadius: radii.lg,
        backgroundColor: colors.surface,
      }}
    >
      {renderLink(snapshot.capture, colors.onCapture, colors.capture)}
      {snapshot.favorites.length === 0 ? (
        <TextWidget
          text={snapshot.emptyText}
          style={{ padding: spacing.md, color: colors.textMuted, fontSize: fontSizes.caption }}
        />
      ) : (
        snapshot.favorites.slice(0, favoriteCount).map((link) => renderLink(link, colors.text, colors.surface))
      )}
    </FlexWidget>
  );
  return { light: renderTheme(palettes.light as WidgetColors), dark: renderTheme(palettes.dark as WidgetColors) };
}

export function createWidgets(): Widgets {
  // The launcher starts this task without the app's screens whenever a widget is added or resized.
  registerWidgetTaskHandler(async ({ widgetInfo, renderWidget }) => {
    const text = await preferences.getItem(STORAGE_KEY);
    if (text) renderWidget(renderSnapshot(JSON.parse(text) as WidgetSnapshot, widgetInfo));
  });
  return {
    async publishSnapshot(snapshot) {
      await preferences.setItem(STORAGE_KEY, JSON.stringify(snapshot));
      await requestWidgetUpdate({
        widgetName: WIDGET_NAME,
        renderWidget: (widgetInfo) => renderSnapshot(snapshot, widgetInfo),
      });
    },
  };
}
