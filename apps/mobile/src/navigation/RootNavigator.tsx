import { createNativeStackNavigator } from '@react-navigation/native-stack';
import type { ReactNode } from 'react';
import { AudioRecorderScreen } from '../features/camera/AudioRecorderScreen';
import { CameraScreen } from '../features/camera/CameraScreen';
import { DocumentEditorScreen } from '../features/documents/DocumentEditorScreen';
import { PinPickerScreen } from '../features/documents/PinPickerScreen';
import { IncomingShareScreen } from '../features/import/IncomingShareScreen';
import { MemoEditorScreen } from '../features/memo-editor/MemoEditorScreen';
import { ProjectEditorScreen } from '../features/projects/ProjectEditorScreen';
import type { RootParams } from './params';
import { renderScreenLayout } from './render-screen-layout';
import { FULL_SCREEN_OPTIONS, STACK_OPTIONS } from './screen-options';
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

      <Stack.Screen
        name="Camera"
        component={CameraScreen}
        options={FULL_SCREEN_OPTIONS}
        getId={({ params }) => params.folderId}
      />
      <Stack.Screen name="AudioRecorder" component={AudioRecorderScreen} />
      <Stack.Screen name="IncomingShare" component={IncomingShareScreen} />
      <Stack.Screen name="MemoEditor" component={MemoEditorScreen} />
      {/* A swipe pans or draws here. */}
      <Stack.Group screenOptions={{ gestureEnabled: false }}>
        <Stack.Screen name="DocumentEditor" component={DocumentEditorScreen} />
        <Stack.Screen name="PinPicker" component={PinPickerScreen} />
      </Stack.Group>
    </Stack.Navigator>
  );
}
