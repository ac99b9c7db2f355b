import { routes } from '@project-documentation/domain';
import { Validator } from '@seriousme/openapi-schema-validator';
import { describe, expect, it } from 'vitest';
import { server } from '../../../test';

const document = await (await fetch(`${server.url}/openapi.json`)).json();
const operations = Object.values(document.paths).flatMap(Object.values);
const findOperation = (name) => operations.find(({ operationId }) => operationId === name);

describe('the OpenAPI document', () => {
  it('is valid OpenAPI 3.1', async () => {
    expect(await new Validator().validate(document)).toEqual({ valid: true });
  });

  it('has a request example that each route accepts', () => {
    const invalidRoutes = Object.entries(routes).filter(
      ([name, route]) =>
        route.body &&
        !route.body.safeParse(findOperation(name).requestBody.content['application/json'].example).success,
    );

    expect(invalidRoutes.map(([name]) => name)).toEqual([]);
  });

  it("lists an operation's own error codes", () => {
    expect(findOperation('createEdit').responses[409].description).toContain('version_signed');
  });
});

it('serves every file of the reference page itself', async () => {
  const page = await (await fetch(`${server.url}/docs`)).text();
  const paths = [...page.matchAll(/(?:src|href)="(\/[^"]+)"/g)].map(([, path]) => path);

  const responses = await Promise.all(paths.map((path) => fetch(server.url + path, { method: 'HEAD' })));

  expect(responses.map(({ status }) => status)).toEqual([200, 200, 200]);
});
