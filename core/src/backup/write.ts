import { Gzip } from 'fflate';
import { joinBytes } from '../export/sheet';
import { RuleError, withLimit } from '../problems';
import type { AnyRow } from '../tables/tables';
import {
  columnsIn,
  FORMAT,
  type Header,
  MOST_FILE_MEGABYTES,
  MOST_UNPACKED_BYTES,
  type Section,
  VERSION,
} from './format';

/** Compresses rows as they come, so that only the file itself is ever held whole. */
export class BackupWriter {
  private readonly pieces: Uint8Array[] = [];
  private readonly gzip = new Gzip({ level: 1, mtime: 0 }, (piece) => this.pieces.push(piece));
  private readonly encoder = new TextEncoder();
  private columns: string[] = [];
  private unpacked = 0;

  constructor(header: Header) {
    this.writeLines([{ format: FORMAT, version: VERSION, ...header }]);
  }

  startSection(section: Section): void {
    this.columns = columnsIn(section);
    this.writeLines([{ ...section, columns: this.columns }]);
  }

  add(rows: readonly AnyRow[]): void {
    this.writeLines(rows.map((row) => this.columns.map((column) => row[column] ?? null)));
  }

  /** Refuses to hand out a file that could not be restored. */
  finish(): Uint8Array {
    this.gzip.push(new Uint8Array(), true);
    const bytes = joinBytes(this.pieces);
    if (this.unpacked > MOST_UNPACKED_BYTES || bytes.length > MOST_FILE_MEGABYTES * 1e6)
      throw new RuleError(withLimit('clubTooLargeForBackup', MOST_FILE_MEGABYTES));
    return bytes;
  }

  private writeLines(values: readonly unknown[]): void {
    const bytes = this.encoder.encode(values.map((value) => `${JSON.stringify(value)}\n`).join(''));
    this.unpacked += bytes.length;
    this.gzip.push(bytes);
  }
}
