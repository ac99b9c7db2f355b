import type { Runtime } from './runtime';

/** What a background wake-up does: it syncs, and runs the uploads until none needs JavaScript. */
export async function runUntilIdle(runtime: Runtime): Promise<void> {
  await runtime.start();
  const { account } = runtime.session.getState();
  if (!account) return;
  const { database, sync, uploads } = account;

  // Each gives the other work: an accepted memo starts its upload, and a finished upload is fetched.
  let hasOutboxChanged = true;
  const unsubscribe = database.subscribe((topics) => (hasOutboxChanged ||= topics.has('outbox')));
  void sync.refresh();
  while (hasOutboxChanged) {
    hasOutboxChanged = false;
    await uploads.waitUntilIdle();
    await sync.waitUntilIdle();
  }
  unsubscribe();
}
