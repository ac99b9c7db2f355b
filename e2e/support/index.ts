export { expect } from '@playwright/test';
export * from '../../apps/server/test/requests';
export * from '../../apps/server/test/test-files';
export * from '../../apps/server/test/upload-requests';
export * from './actions';
export * from './fixtures';
