import { pbkdf2 } from '@noble/hashes/pbkdf2.js';
import { sha256 } from '@noble/hashes/sha2.js';
import { bytesToHex, randomBytes } from '@noble/hashes/utils.js';
import { RuleError, withLimit } from '@rollbook/core/problems';
import pLimit from 'p-limit';
import type { Clock, KeyValueStore } from '../ports';

export const PIN_DIGITS = { least: 4, most: 8 } as const;
export const RECOVERY_DIGITS = 12;

const KEY = 'kiosk';
const ROUNDS = 2000;
const FREE_TRIES = 3;
const FIRST_WAIT_SECONDS = 15;
/** Students who play with the keys must not keep an instructor out for long. */
const LONGEST_WAIT_SECONDS = 300;

interface StoredLock {
  salt: string;
  /** Of the PIN and of the recovery code. Either opens the lock. */
  hashes: string[];
  wrongTries: number;
  lastTriedAt: number;
}

const hashOf = (digits: string, salt: string): string => bytesToHex(pbkdf2(sha256, digits, salt, { c: ROUNDS }));

function secondsToWait({ wrongTries, lastTriedAt }: StoredLock, now: number): number {
  // A clock that was set back would otherwise make the wait last as long as it went back.
  if (wrongTries < FREE_TRIES || now < lastTriedAt) return 0;
  const wait = Math.min(FIRST_WAIT_SECONDS * 2 ** (wrongTries - FREE_TRIES), LONGEST_WAIT_SECONDS);
  return Math.ceil(wait - (now - lastTriedAt) / 1000);
}

export const newRecoveryCode = (): string => [...randomBytes(RECOVERY_DIGITS)].map((byte) => byte % 10).join('');

export function checkPin(pin: string): void {
  if (!/^\d+$/.test(pin) || pin.length < PIN_DIGITS.least)
    throw new RuleError(withLimit('pinTooShort', PIN_DIGITS.least));
}

/** Holds a device in the kiosk. It is stored, with its wrong tries, so that starting the app again changes nothing. */
export class KioskLock {
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly ports: { settings: KeyValueStore; clock: Clock },
    private readonly onChange: (isLocked: boolean) => void,
  ) {}

  async load(): Promise<void> {
    this.onChange((await this.read()) !== null);
  }

  async lock(pin: string, recoveryCode: string): Promise<void> {
    checkPin(pin);
    const salt = bytesToHex(randomBytes(16));
    const hashes = [pin, recoveryCode].map((digits) => hashOf(digits, salt));
    await this.write({ salt, hashes, wrongTries: 0, lastTriedAt: 0 });
    this.onChange(true);
  }

  /** Takes the PIN or the recovery code. */
  unlock(digits: string): Promise<void> {
    return this.inTurn(async () => {
      const lock = await this.read();
      if (!lock) return;
      const now = this.ports.clock.now();
      const seconds = secondsToWait(lock, now);
      if (seconds > 0) throw new RuleError(withLimit('pinMustWait', seconds));
      // The try counts before it is judged, so that neither a reload nor a full disk makes it free.
      await this.write({ ...lock, wrongTries: lock.wrongTries + 1, lastTriedAt: now });
      if (!lock.hashes.includes(hashOf(digits, lock.salt))) throw new RuleError('wrongPin');
      await this.open();
    });
  }

  /** Opens once the device's instructor has shown who they are in another way. */
  unlockAfter(proof: () => Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      await proof();
      await this.open();
    });
  }

  private async open(): Promise<void> {
    await this.ports.settings.remove(KEY);
    this.onChange(false);
  }

  private async read(): Promise<StoredLock | null> {
    return JSON.parse((await this.ports.settings.get(KEY)) ?? 'null');
  }

  private write(lock: StoredLock): Promise<void> {
    return this.ports.settings.set(KEY, JSON.stringify(lock));
  }
}
