type Send = () => Promise<Response>;
/** Takes the place of one request. */
export type Trouble = (send: Send) => Promise<Response>;

const lost = (): never => {
  throw new TypeError('Network request failed');
};
const sendUnheard = async (send: Send): Promise<unknown> => (await send()).arrayBuffer();
const page = (status: number): Response => new Response('<h1>Log in to use this Wi-Fi</h1>', { status });

export const TROUBLES: Record<string, Trouble> = {
  'request lost': async () => lost(),
  'answer lost': (send) => sendUnheard(send).then(lost),
  'request doubled': (send) => sendUnheard(send).then(send),
  'Wi-Fi login page': async () => page(200),
  'Wi-Fi login page with status 403': async () => page(403),
  'Wi-Fi login page as JSON': async () => Response.json({ captive: true }),
};
