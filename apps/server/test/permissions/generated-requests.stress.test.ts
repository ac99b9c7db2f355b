import { routes } from '@project-documentation/domain';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { isStressRun } from '../stress';
import { createResources } from './fixture';
import { MATRIX } from './matrix';
import { sendRawRequest } from './send-raw-request';

const resources = await createResources();

const urlValueArbitrary = fc.oneof(
  fc.constantFrom(
    '',
    '\0',
    'a\0b',
    "';--",
    '%',
    '__proto__',
    '😀'.repeat(40),
    '😀'.repeat(120),
    '😀'.repeat(200),
    '0000-01-01',
    '9999-12-31T23:59:59-23:59',
    '2027-02-30',
    'MTIz',
  ),
  fc.constantFrom(-1, 0, 0.5, 2 ** 31, 2 ** 53, 1e308, true),
  fc.string({ unit: 'binary' }),
  fc.uuid(),
);
const bodyValueArbitrary = fc.oneof(
  urlValueArbitrary,
  fc.constantFrom('\ud800', 'a\udfffb', null, [], {}, [null]),
  fc.jsonValue({ maxDepth: 2 }),
);

function listPaths(value, path) {
  const childPaths =
    typeof value === 'object' && value !== null
      ? Object.keys(value).flatMap((key) => listPaths(value[key], [...path, key]))
      : [];
  return [path, ...childPaths];
}

function replaceValue(target, [key, ...rest], value) {
  return key === undefined
    ? value
    : Object.assign(structuredClone(target ?? {}), { [key]: replaceValue(target?.[key], rest, value) });
}

/** Every field of the route's schemas, and every nested value of its valid request. */
function listFieldPaths(route, input) {
  const schemaPaths = ['params', 'query', 'body'].flatMap((part) =>
    Object.keys(route[part]?.shape ?? {}).map((name) => [part, name]),
  );
  return [...schemaPaths, ...(route.body ? listPaths(input.body, ['body']) : [])];
}

const routesWithInput = Object.entries(routes).filter(([, route]) => route.params ?? route.query ?? route.body);

it.each(routesWithInput)('%s answers no generated request with a 5xx', async (name, route) => {
  const validInput = (await MATRIX[name].buildInput?.(resources)) ?? {};
  const inputArbitrary = fc
    .constantFrom(...listFieldPaths(route, validInput))
    .chain((path) =>
      (path[0] === 'body' ? bodyValueArbitrary : urlValueArbitrary).map((value) =>
        replaceValue(validInput, path, value),
      ),
    );

  await fc.assert(
    fc.asyncProperty(inputArbitrary, async (input) => {
      expect((await sendRawRequest(resources.admin, route, input)).status).toBeLessThan(500);
    }),
    { seed: 1, numRuns: (route.body ? 30 : 8) * (isStressRun ? 20 : 1) },
  );
});
