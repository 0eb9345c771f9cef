import { build } from './build/build';
import { SERVER_BUNDLE } from './paths';
import { exitCode, launch } from './programs';

await build();
process.exitCode = await exitCode(launch({ args: [SERVER_BUNDLE, 'serve', ...process.argv.slice(2)] }));
