import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text } from 'node:stream/consumers';
import { expect } from '@playwright/test';
import { SMTPServer } from 'smtp-server';

/** A real mail server on loopback, which keeps what it is sent. */
export class Mailbox {
  private readonly unread = new Map<string, string>();
  private readonly smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    onData: async (stream, { envelope }, done) => {
      const message = await text(stream);
      for (const { address } of envelope.rcptTo) this.unread.set(address.toLowerCase(), message);
      done();
    },
  });

  get url() {
    return `smtp://127.0.0.1:${(this.smtp.server.address() as AddressInfo).port}`;
  }

  async start() {
    await once(this.smtp.listen(0, '127.0.0.1'), 'listening');
  }

  async stop() {
    await new Promise<void>((resolve) => this.smtp.close(resolve));
  }

  /** Waits for a message to this address, and gives the sign-in code in its body. */
  async takeCode(email: string) {
    const address = email.toLowerCase();
    await expect.poll(() => this.unread.has(address), `a message to ${address}`).toBe(true);
    const message = this.unread.get(address) ?? '';
    this.unread.delete(address);
    const code = message.slice(message.indexOf('\r\n\r\n')).match(/\b\d{6}\b/)?.[0];
    if (!code) throw new Error(`The message to ${address} holds no code:\n${message}`);
    return code;
  }
}
