import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { buffer } from 'node:stream/consumers';
import { onTestFinished } from 'vitest';

export interface ReceivedRequest {
  url: string;
  headers: Record<string, string>;
  body: Buffer;
}

/** Starts a loopback server for the current test that records its requests. */
export async function startLocalHttpServer(
  handleRequest: (request: ReceivedRequest, response: http.ServerResponse) => unknown = (_request, response) =>
    response.end(),
) {
  const requests: ReceivedRequest[] = [];
  const server = http.createServer(async (incoming, response) => {
    const request = { url: incoming.url, headers: incoming.headers, body: await buffer(incoming) } as ReceivedRequest;
    requests.push(request);
    await handleRequest(request, response);
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => server.close().closeAllConnections());
  return { url: `http://127.0.0.1:${(server.address() as AddressInfo).port}`, requests };
}
