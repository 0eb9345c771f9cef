import CRC32 from 'crc-32';
import { FlateErrorCode, Gunzip } from 'fflate';
import { joinBytes } from '../export/sheet';
import { RuleError } from '../problems';
import { LONGEST_LINE, MOST_UNPACKED_BYTES } from './format';

/** Deflate expands at most about a thousand times, so one step gives no more than 8 MB. */
const BYTES_AT_ONCE = 8192;
const TRAILER_BYTES = 8;
/** fflate gathers a gzip header or a stored block before it gives anything, and a real one is at most 64 kB. */
const LONGEST_SILENCE = 131_072;

function* unpack(file: Uint8Array): Generator<Uint8Array> {
  if (file.length < TRAILER_BYTES) throw new RuleError('backupCutShort');
  const pieces: Uint8Array[] = [];
  const gunzip = new Gunzip((piece) => pieces.push(piece));
  let checksum = 0;
  let size = 0;
  let silence = 0;
  for (let start = 0; start < file.length; start += BYTES_AT_ONCE) {
    const end = start + BYTES_AT_ONCE;
    try {
      gunzip.push(file.subarray(start, end), end >= file.length);
    } catch (error) {
      const isCutShort = (error as { code?: number }).code === FlateErrorCode.UnexpectedEOF;
      throw new RuleError(isCutShort ? 'backupCutShort' : 'backupDamaged');
    }
    const piece = joinBytes(pieces.splice(0));
    silence = piece.length > 0 ? 0 : silence + BYTES_AT_ONCE;
    if (silence > LONGEST_SILENCE) throw new RuleError('backupDamaged');
    size += piece.length;
    if (size > MOST_UNPACKED_BYTES) throw new RuleError('backupUnpacksTooLarge');
    checksum = CRC32.buf(piece, checksum);
    yield piece;
  }
  // fflate does not look at the checksum.
  const trailer = new DataView(file.buffer, file.byteOffset + file.length - TRAILER_BYTES);
  if (trailer.getInt32(0, true) !== checksum || trailer.getUint32(4, true) !== size)
    throw new RuleError('backupDamaged');
}

/** The lines of a gzipped text. Only once the last has been taken is the file known to be undamaged. */
export function* linesIn(file: Uint8Array): Generator<string, void> {
  const decoder = new TextDecoder();
  let unfinished = '';
  for (const piece of unpack(file)) {
    const lines = (unfinished + decoder.decode(piece, { stream: true })).split('\n');
    if (lines.some(({ length }) => length > LONGEST_LINE)) throw new RuleError('backupUnpacksTooLarge');
    unfinished = lines.pop() ?? '';
    yield* lines;
  }
  if (unfinished) yield unfinished;
}
