export * from './define-translations';
export * from './describe-error';
export * from './formats';
