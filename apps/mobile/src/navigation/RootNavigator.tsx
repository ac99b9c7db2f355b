import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { ProjectEditorScreen } from '../features/projects/ProjectEditorScreen';
import type { RootParams } from './params';
import { renderScreenLayout } from './render-screen-layout';
import { STACK_OPTIONS } from './screen-options';
import { TabNavigator } from './TabNavigator';

const Stack = createNativeStackNavigator<RootParams>();
type RootStack = typeof Stack;

declare module '@react-navigation/core' {
  // eslint-disable-next-line @typescript-eslint/no-empty-object-type -- Declaration merging types useNavigation.
  interface RootNavigator extends RootStack {}
}

export function RootNavigator(): ReactNode {
  return (
    <Stack.Navigator screenOptions={STACK_OPTIONS} screenLayout={renderScreenLayout}>
      <Stack.Screen name="Tabs" component={TabNavigator} options={{ headerShown: false }} />

      <Stack.Screen name="ProjectEditor" component={ProjectEditorScreen} />
    </Stack.Navigator>
  );
}
