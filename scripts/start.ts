import { build } from './build/build';
import { SERVER_BUNDLE } from './paths';
import { exitCode, launch, stopWithParent } from './programs';

stopWithParent();
await build();
process.exitCode = await exitCode(launch({ args: [SERVER_BUNDLE, 'serve', ...process.argv.slice(2)] }));
