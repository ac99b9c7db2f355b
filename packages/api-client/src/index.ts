export * from './api-client';
export * from './build-route-url';
export * from './event-subscription';
export * from './fetch-all-pages';
export * from './network-error';
