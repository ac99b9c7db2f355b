// Runs a test server for tests in another process. Prints its address and that of a control server as one JSON line.
import { fastify } from 'fastify';
import { replaceEpoch } from '../src/features/sync/epoch';
import { startTestServer } from './test-server';

const server = await startTestServer();

const control = fastify();
control.get('/mails', () => server.mails);
control.get('/pushes', () => server.pushes);
control.post('/epoch', () => replaceEpoch(server.services.database).then(() => ({})));
const controlUrl = await control.listen({ host: '127.0.0.1', port: 0 });

console.log(JSON.stringify({ url: server.url, controlUrl }));

await new Promise((resolve) => {
  process.on('SIGTERM', resolve).on('SIGINT', resolve);
  process.stdin.on('end', resolve).resume();
});
await Promise.all([control.close(), server.close()]);
process.exit();
