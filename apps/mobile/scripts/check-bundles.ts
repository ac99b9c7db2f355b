import { existsSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { APP_DIRECTORY, exportBundles, runExpo } from './export-bundles';

const ENTRY_PATH = '/apps/mobile/index.ts';
const NON_PRODUCTION_PATH = /^\/(apps|packages)\/[^/]+\/(dev\/|test\/|src\/.*\.test\.)/;

function checkBundles(): void {
  for (const { platform, bytecodeBytes, sourcePaths } of exportBundles()) {
    if (!sourcePaths.includes(ENTRY_PATH)) throw new Error(`the ${platform} source map does not list ${ENTRY_PATH}`);
    const forbiddenPaths = sourcePaths.filter((sourcePath) => NON_PRODUCTION_PATH.test(sourcePath));
    if (forbiddenPaths.length > 0) throw new Error(`the ${platform} bundle contains ${forbiddenPaths.join(', ')}`);
    console.log(`${platform}: ${sourcePaths.length} modules, ${(bytecodeBytes / 1e6).toFixed(1)} MB of bytecode`);
  }
}

/** Runs every config plugin, and then removes what prebuild added to the working tree. */
function checkPrebuild(): void {
  const packagePath = path.join(APP_DIRECTORY, 'package.json');
  const packageText = readFileSync(packagePath);
  const newDirectories = ['ios', 'android']
    .map((name) => path.join(APP_DIRECTORY, name))
    .filter((directory) => !existsSync(directory));
  try {
    runExpo(['prebuild', '--no-install']);
    console.log('prebuild generated both native projects');
  } finally {
    writeFileSync(packagePath, packageText);
    for (const directory of newDirectories) rmSync(directory, { recursive: true, force: true });
  }
}

checkPrebuild();
checkBundles();
