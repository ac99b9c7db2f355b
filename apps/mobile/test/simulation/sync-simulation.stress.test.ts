import '../setup/test-host';
import { defineSimulationTests } from './run-simulation';

defineSimulationTests(Number(process.env.SIMULATION_SEED_COUNT ?? 1_000));
