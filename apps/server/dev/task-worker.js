// A worker thread does not inherit the TypeScript loader of its parent.
import { register } from 'tsx/esm/api';

register();

export default (await import('../src/tasks/task-worker.ts')).default;
