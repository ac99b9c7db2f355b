import http from 'node:http';
import https from 'node:https';
import { useAgent as createFilteringAgent } from 'request-filtering-agent';

export interface WebhookRequest {
  url: string;
  headers: Record<string, string>;
  body: string;
  allowPrivateAddress: boolean;
  timeoutMs: number;
}

/** Returns the response status. It uses node:http because fetch ignores the agent that checks resolved addresses. */
export function postWebhook({ url, headers, body, allowPrivateAddress, timeoutMs }: WebhookRequest): Promise<number> {
  const target = new URL(url);
  const agent = createFilteringAgent(target.href, { allowPrivateIPAddress: allowPrivateAddress });
  const options = { method: 'POST', headers, agent, signal: AbortSignal.timeout(timeoutMs) };
  return new Promise((resolve, reject) => {
    const request = (target.protocol === 'https:' ? https : http).request(target, options, (response) => {
      response.destroy();
      resolve(response.statusCode ?? 0);
    });
    request.on('error', (error) =>
      reject(error.name === 'AbortError' ? new Error(`timeout after ${timeoutMs} ms`) : error),
    );
    request.end(body);
  });
}
