import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test as base, expect } from '@playwright/test';
import { SAMPLE_CLUB } from '@rollbook/core/sample/setting';
import type { ClubSize } from '@rollbook/core/sample/sizes';
import { type LoadedClub, loadClub } from '@rollbook/server/testing/load-club';
import getPort from 'get-port';
import { SERVER_BUNDLE } from '../../scripts/paths';
import { openClub, signIn } from '../steps/account';
import { type BrowserOptions, Device } from './device';
import { Mailbox } from './mailbox';
import { Server } from './server';

export interface World {
  folder: string;
  mailbox: Mailbox;
  /** The script that `server` runs. */
  program: string;
  server: Server;
  /** Opens the app in a browser profile that has never seen it. */
  newDevice(options?: BrowserOptions): Promise<Device>;
  /** Loads a generated club into the server, and opens it on a new device as its owner. */
  sampleClub(size: ClubSize, options?: BrowserOptions): Promise<LoadedClub & { device: Device }>;
}

/** Each test has a server, a mail server and browser profiles of its own. */
export const test = base.extend<World>({
  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  folder: async ({}, use) => {
    const folder = await mkdtemp(join(tmpdir(), 'rollbook-e2e-'));
    await use(folder);
    await rm(folder, { recursive: true, force: true, maxRetries: 3 });
  },

  // biome-ignore lint/correctness/noEmptyPattern: Playwright reads a fixture's needs from this pattern.
  mailbox: async ({}, use) => {
    const mailbox = new Mailbox();
    await mailbox.start();
    await use(mailbox);
    await mailbox.stop();
  },

  program: SERVER_BUNDLE,

  server: async ({ folder, mailbox, program }, use, testInfo) => {
    const server = new Server({ program, port: await getPort(), dataDir: join(folder, 'data'), smtpUrl: mailbox.url });
    await server.start();
    await use(server);
    await server.kill();
    if (testInfo.status !== 'passed') await testInfo.attach('server log', { body: server.log });
  },

  newDevice: async ({ folder, server }, use) => {
    const devices: Device[] = [];
    await use(async (options) => {
      const device = new Device(join(folder, `profile-${devices.length}`), server.url, options);
      devices.push(device);
      await device.start();
      return device;
    });
    await Promise.all(devices.map((device) => device.stop()));
    expect(
      devices.flatMap((device) => device.faults),
      'errors in the browser',
    ).toEqual([]);
  },

  sampleClub: async ({ server, mailbox, newDevice }, use) => {
    await use(async (size, options) => {
      const email = 'owner@example.com';
      const device = await newDevice(options);
      const verified = device.page.waitForResponse('/auth/verify');
      await signIn(device.page, mailbox, email);
      const { token } = await (await verified).json();
      const club = await loadClub({ url: server.url, token, size });
      await device.page.reload();
      await openClub(device.page, SAMPLE_CLUB.name);
      return { ...club, device };
    });
  },
});
