import { runSeed } from './run-seed';
import { SimulatedServer } from './server';

// Is sent one seed at a time, and answers each with its report. The first message only asks for a seed.

const server = await SimulatedServer.start();
process.on('message', async (seed: number) => process.send?.({ report: await runSeed(server, seed) }));
process.on('disconnect', () => server.real.close());
process.send?.({});
