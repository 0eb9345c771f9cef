import { createReadStream, createWriteStream } from 'node:fs';
import { rename, rm } from 'node:fs/promises';
import { pipeline as connect } from 'node:stream';
import { pipeline } from 'node:stream/promises';
import { createGunzip, createGzip } from 'node:zlib';
import type { ColumnValue } from '@rollbook/core/tables/columns';
import split from 'split2';
import { codeOf } from '../failures';

// A backup is gzipped lines of JSON: a header, then pages of rows. gzip's checksum covers all of it.

const FORMAT = 'rollbook-server-backup';
const LONGEST_LINE = 256 * 1024 * 1024;

export interface Header {
  /** The migrations that had run, which fix the tables and their columns. */
  migrations: string[];
  createdAt: number;
  rows: number;
}

export interface Page {
  table: string;
  rows: Record<string, ColumnValue>[];
}

/** The file appears only once it is whole and on disk, so a failure leaves an earlier one as it was. */
export async function writeBackupFile(
  file: string,
  header: Header,
  pages: AsyncIterable<Page>,
  signal?: AbortSignal,
): Promise<void> {
  async function* lines(): AsyncGenerator<string> {
    yield `${JSON.stringify({ format: FORMAT, ...header })}\n`;
    for await (const page of pages) yield `${JSON.stringify(page)}\n`;
  }
  const partial = `${file}.${process.pid}.partial`;
  try {
    await pipeline(lines, createGzip({ level: 3 }), createWriteStream(partial, { mode: 0o600, flush: true }), {
      signal,
    });
    await rename(partial, file);
  } finally {
    await rm(partial, { force: true });
  }
}

async function* readLines(file: string): AsyncGenerator<unknown> {
  const lines = split(JSON.parse, { maxLength: LONGEST_LINE });
  try {
    yield* connect(createReadStream(file), createGunzip(), lines, () => {});
  } catch (error) {
    if (/^E[A-Z]+$/.test(codeOf(error))) throw new Error(`Cannot read ${file} (${codeOf(error)}).`);
    throw notABackup(file);
  }
}

const notABackup = (file: string): Error => new Error(`${file} is damaged, or is not a backup of a Rollbook server.`);

export async function readHeader(file: string): Promise<Header> {
  for await (const line of readLines(file)) {
    const header = line as (Header & { format?: string }) | null;
    if (header?.format === FORMAT && Array.isArray(header.migrations)) return header;
    break;
  }
  throw notABackup(file);
}

/** Throws at the end if any row is missing. */
export async function* readPages(file: string, header: Header): AsyncGenerator<Page> {
  let rows = 0;
  let isHeader = true;
  for await (const line of readLines(file)) {
    const page = line as Page;
    if (!isHeader && !Array.isArray(page.rows)) throw notABackup(file);
    if (!isHeader) yield page;
    rows += isHeader ? 0 : page.rows.length;
    isHeader = false;
  }
  if (rows !== header.rows) throw notABackup(file);
}
