import { parseArgs } from 'node:util';
import { build } from './build/build';
import { ensureBrowser } from './checks/browser';
import { exitCode, launch, tool } from './programs';

const { values } = parseArgs({ options: { only: { type: 'string' }, docs: { type: 'boolean' } } });
const file = values.docs ? 'pictures.ts' : 'screenshots.ts';

await ensureBrowser();
await build();
const playwright = tool('@playwright/test', 'playwright', ['test', '--config', 'e2e/tour', file]);
process.exitCode = await exitCode(launch({ ...playwright, env: { ONLY: values.only } }));
