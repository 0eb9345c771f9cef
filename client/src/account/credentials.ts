import type { SignInAnswer } from '@rollbook/core/sync/wire';
import type { KeyValueStore } from '../ports';
import { type Call, isRefusal, type Patience, type Requester } from '../server/requests';

const KEY = 'sign-in';

/** A token goes to the server that issued it, and to no other. */
export interface SignIn extends SignInAnswer {
  serverUrl: string;
}

export async function readSignIn(secrets: KeyValueStore, serverUrl: string): Promise<SignIn | null> {
  const signIn: SignIn | null = JSON.parse((await secrets.get(KEY)) ?? 'null');
  return signIn?.serverUrl === serverUrl ? signIn : null;
}

/** One account's token. Each account has its own, so a late request never goes out as somebody else. */
export class Credentials {
  private renewal: Promise<void> | null = null;
  private forgotten = false;

  constructor(
    private signIn: SignIn,
    private readonly request: Requester,
    private readonly secrets: KeyValueStore,
    private readonly onRejected: () => void,
  ) {}

  /** Makes a request as the account, renewing the token once if the server refuses it. */
  readonly call: Call = async <T>(
    method: Parameters<Call>[0],
    path: string,
    body?: unknown,
    patience?: Patience,
  ): Promise<T> => {
    const send = (): Promise<T> => this.request<T>(method, path, { ...patience, body, token: this.signIn.token });
    const { token } = this.signIn;
    try {
      return await send();
    } catch (error) {
      if (!isRefusal(error, 'unauthorized')) throw error;
    }
    try {
      if (token === this.signIn.token) await this.renew();
      return await send();
    } catch (error) {
      if (isRefusal(error, 'unauthorized') && !this.forgotten) this.onRejected();
      throw error;
    }
  };

  async keep(token: string): Promise<void> {
    if (this.forgotten) return;
    this.signIn = { ...this.signIn, token };
    await this.secrets.set(KEY, JSON.stringify(this.signIn));
  }

  async forget(): Promise<void> {
    this.forgotten = true;
    await this.secrets.remove(KEY);
    // The server is told if it can be reached. If not, the only copy of the token is gone anyway.
    this.request('POST', '/auth/sign-out', { token: this.signIn.token }).catch(() => undefined);
  }

  private renew(): Promise<void> {
    this.renewal ??= this.request<SignInAnswer>('POST', '/auth/renew', { token: this.signIn.token })
      .then(({ token }) => this.keep(token))
      .finally(() => {
        this.renewal = null;
      });
    return this.renewal;
  }
}
