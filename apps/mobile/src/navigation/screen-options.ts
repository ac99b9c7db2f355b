import { radii } from '@project-documentation/design-tokens';
import type { NativeStackNavigationOptions } from '@react-navigation/native-stack';

export const STACK_OPTIONS: NativeStackNavigationOptions = {
  title: '',
  headerBackButtonDisplayMode: 'minimal',
  headerTitleStyle: { fontWeight: '700' },
};

/** For a screen that draws its own close button, such as the camera. */
export const FULL_SCREEN_OPTIONS: NativeStackNavigationOptions = { headerShown: false, animation: 'fade' };

/** Android shows no header in a form sheet, so its screen uses SheetScreen. */
export const FORM_SHEET_OPTIONS: NativeStackNavigationOptions = {
  presentation: 'formSheet',
  headerShown: false,
  sheetAllowedDetents: [0.92],
  sheetCornerRadius: radii.lg,
};
