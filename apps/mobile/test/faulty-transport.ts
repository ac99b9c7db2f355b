import { ERROR_STATUS_BY_CODE } from '@project-documentation/domain';

/** A `fetch` for startPhone. It logs requests as "METHOD /path", and lets a test intercept those that match a pattern. */
export function createFaultyTransport() {
  const requests = [];
  let faults = [];
  return {
    requests,
    addFault: (pattern, handleRequest, count = Infinity) => void faults.push({ pattern, handleRequest, count }),
    removeFaults: () => void (faults = []),
    fetch(url, init) {
      const request = `${init.method ?? 'GET'} ${new URL(url).pathname}`;
      requests.push(request);
      const fault = faults.find(({ pattern, count }) => count > 0 && pattern.test(request));
      if (!fault) return fetch(url, init);
      fault.count--;
      return fault.handleRequest(url, init);
    },
  };
}

export async function dropRequest() {
  throw new TypeError('Network request failed');
}

export async function dropResponse(url, init) {
  await (await fetch(url, init)).arrayBuffer();
  return dropRequest();
}

export function createProblemResponse(code) {
  const status = ERROR_STATUS_BY_CODE[code];
  const headers = { 'Content-Type': 'application/problem+json' };
  return new Response(JSON.stringify({ title: code, status, code, detail: code }), { status, headers });
}

export const respondWithProblem = (code) => async () => createProblemResponse(code);
