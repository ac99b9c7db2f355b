import { registerRootComponent } from 'expo';
import { createElement } from 'react';
import { registerBackgroundFetch } from './src/adapters/native/background-fetch';
import { createNativeDependencies } from './src/adapters/native/native-dependencies';
import { App } from './src/App';
import { runUntilIdle } from './src/runtime/run-until-idle';
import { createRuntime } from './src/runtime/runtime';

// Android runs this file for a headless task too, without rendering the root component.
const runtime = createRuntime(createNativeDependencies(), String(process.env.EXPO_PUBLIC_SERVER_URL ?? ''));
registerBackgroundFetch(() => runUntilIdle(runtime), runtime.dependencies.reportError);
registerRootComponent(() => createElement(App, { runtime }));
