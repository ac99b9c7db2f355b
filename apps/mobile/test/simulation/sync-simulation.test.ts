import { defineSimulationTests } from './run-simulation';

defineSimulationTests(4);
