import { afterEach } from 'vitest';
import { stopRuntimes } from '../test-phone';
import './test-host';

afterEach(stopRuntimes);
