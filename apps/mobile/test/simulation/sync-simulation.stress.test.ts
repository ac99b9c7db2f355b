import '../setup/test-host';
import { defineSimulationTests } from './run-simulation';

const { SIMULATION_FIRST_SEED: firstSeed = 1, SIMULATION_SEED_COUNT: seedCount = 1_000 } = process.env;

defineSimulationTests(Array.from({ length: Number(seedCount) }, (_, index) => Number(firstSeed) + index));
