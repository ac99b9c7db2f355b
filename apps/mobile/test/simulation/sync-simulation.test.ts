import { defineSimulationTests } from './run-simulation';

defineSimulationTests([1, 2, 8, 14]);
