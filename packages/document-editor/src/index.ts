// The phone and the server import this entry, so it must not reach the DOM, React or WebAssembly.
export * from './draft';
export * from './mark-geometry';
export * from './pins';
export * from './protocol';
