export * from './accounts';
export * from './audit';
export * from './integrations';
export * from './memos';
export * from './projects';
export * from './sync';
export * from './templates';
