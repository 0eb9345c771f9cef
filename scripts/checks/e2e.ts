import { build } from '../build/build';
import { exitCode, launch, tool } from '../programs';
import { ensureBrowser, ensureFonts } from './browser';

await ensureBrowser();
ensureFonts();
await build();
process.exitCode = await exitCode(launch(tool('@playwright/test', 'playwright', ['test', ...process.argv.slice(2)])));
