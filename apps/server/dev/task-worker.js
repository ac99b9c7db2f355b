// A task process does not inherit the TypeScript loader of its parent.
import { register } from 'tsx/esm/api';

register();
await import('../src/tasks/task-worker.ts');
