/** The code that Node, a driver or Fastify gave an error, or the empty string. */
export const codeOf = (error: unknown): string => (error instanceof Error && 'code' in error ? String(error.code) : '');

/** One line for whoever starts the server. Failing to reach a host of several addresses has only a code. */
export const messageOf = (error: unknown): string =>
  (error instanceof Error ? error.message || codeOf(error) : String(error)).replace(/\s+/g, ' ');

/** For the log. It leaves the message out, because drivers and mail servers quote users' data there. */
export function traceOf(error: unknown): string {
  if (!(error instanceof Error)) return typeof error;
  const frames = (error.stack ?? '').split('\n').filter((line) => /^ {4}at .*:\d+:\d+\)?$/.test(line));
  return [`${error.name} ${codeOf(error)}`.trim(), ...frames].join('\n');
}
