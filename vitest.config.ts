import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { BaseSequencer, type TestSpecification } from 'vitest/node';

/** The longest test is a short file, so Vitest would start it last and leave the other cores idle. */
class SimulationFirst extends BaseSequencer {
  override async sort(files: TestSpecification[]): Promise<TestSpecification[]> {
    const turn = ({ moduleId }: TestSpecification): number => (moduleId.endsWith('/simulation.test.ts') ? 0 : 1);
    return (await super.sort(files)).sort((a, b) => turn(a) - turn(b));
  }
}

export default defineConfig({
  test: {
    include: ['{core,client,server,app}/src/**/*.test.ts', '{bench,scripts,simulation}/**/*.test.ts'],
    globalSetup: ['server/src/testing/postgres.ts'],
    setupFiles: ['scripts/testing/seed-properties.ts'],
    // The default leaves a core free, which on two is half.
    maxWorkers: availableParallelism(),
    // Loading the sources again for each file would take a sixth of the run. A test puts back what it stubs.
    isolate: false,
    sequence: { sequencer: SimulationFirst },
    // Generous, so that a busy machine fails nothing. Speed is the benchmark's business.
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
