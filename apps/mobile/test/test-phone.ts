import { createFakeCoreDependencies } from '../dev/fakes/fake-core-dependencies';
import { runUntilIdle } from '../src/runtime/run-until-idle';
import { createRuntime } from '../src/runtime/runtime';
import { getServerUrl, TEST_PASSWORD } from './test-server';

const runtimes = new Set();

/** `fetch` replaces the phone's transport, so that a test can drop or change requests. */
export function getFakeDeviceOptions({
  platform = 'android',
  fetch = (url, init) => globalThis.fetch(url, init),
} = {}) {
  const { sqlite, WebSocket } = globalThis.testHost;
  return { platform, sqlite, fetch, createSocket: (url, protocols) => new WebSocket(url, protocols) };
}

/** Starts the app's process on a fake device. With a user, it signs in and completes the first sync. */
async function startRuntime(dependencies, user) {
  const runtime = createRuntime(dependencies, getServerUrl());
  runtimes.add(runtime);
  await runtime.start();
  if (user) {
    await runtime.settings.update({ serverUrl: user.client.baseUrl });
    await runtime.session.logIn({ email: user.email, password: TEST_PASSWORD });
    await runUntilIdle(runtime);
  }
  return runtime;
}

/** Terminates the app's process. The device keeps its database, its files and its detached transfers. */
async function killRuntime(runtime) {
  runtimes.delete(runtime);
  runtime.dependencies.mediaStore.disconnectApp();
  await runtime.session.getState().account?.close();
}

export async function stopRuntimes() {
  await Promise.all([...runtimes].map(killRuntime));
}

/** The app without its screens. `phone.device` holds the fakes. */
export async function startPhoneOnDevice(device, user) {
  const phone = {
    device,
    runtime: await startRuntime(device, user),
    get account() {
      return phone.runtime.session.getState().account;
    },
    sync: () => runUntilIdle(phone.runtime),
    kill: () => killRuntime(phone.runtime),
    async restart() {
      await phone.kill();
      phone.runtime = await startRuntime(device);
    },
  };
  return phone;
}

export function startPhone(user, options) {
  return startPhoneOnDevice(createFakeCoreDependencies(getFakeDeviceOptions(options)), user);
}
