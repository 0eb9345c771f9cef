import { type Agent, type IncomingMessage, request } from 'node:http';
import { text } from 'node:stream/consumers';

interface Sent {
  method?: string;
  headers?: Record<string, string>;
  body?: string;
  /** Without one, the connection closes after the answer, and so cannot be stale after a restart. */
  agent?: Agent;
}

/** `fetch` takes more processor time than the server's answer does, and the tests send tens of thousands. */
export async function send(
  url: string,
  { method, headers, body, agent }: Sent,
): Promise<{ status: number; text: string }> {
  const length = body === undefined ? {} : { 'content-length': Buffer.byteLength(body) };
  const response = await new Promise<IncomingMessage>((resolve, reject) =>
    request(url, { method, headers: { ...headers, ...length }, agent: agent ?? false }, resolve)
      .on('error', reject)
      .end(body),
  );
  return { status: response.statusCode as number, text: await text(response) };
}
