// Jest loads React Native and the app once per test file, which takes longer than many of the tests.
import { readdirSync } from 'node:fs';
import './render-app';

describe.each(readdirSync(`${__dirname}/screens`))('%s', (fileName) => {
  jest.requireActual(`./screens/${fileName}`);
});
