import { Gzip } from 'fflate';
import { joinBytes } from '../export/sheet';
import { RuleError, withLimit } from '../problems';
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
  private unpacked = 0;

  constructor(header: Header) {
    this.add(JSON.stringify({ format: FORMAT, version: VERSION, ...header }));
  }

  startSection(section: Section): void {
    this.add(JSON.stringify({ ...section, columns: columnsIn(section) }));
  }

  /** A row is a line, with a JSON list of its section's columns. */
  add(lines: string): void {
    const bytes = this.encoder.encode(`${lines}\n`);
    this.unpacked += bytes.length;
    this.gzip.push(bytes);
  }

  /** Refuses to hand out a file that could not be restored. */
  finish(): Uint8Array {
    this.gzip.push(new Uint8Array(), true);
    const bytes = joinBytes(this.pieces);
    if (this.unpacked > MOST_UNPACKED_BYTES || bytes.length > MOST_FILE_MEGABYTES * 1e6)
      throw new RuleError(withLimit('clubTooLargeForBackup', MOST_FILE_MEGABYTES));
    return bytes;
  }
}
