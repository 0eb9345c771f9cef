import { RuleError } from '@rollbook/core/problems';
import type { ClubListing, SignInAnswer } from '@rollbook/core/sync/wire';
import { type Call, createRequester, type Requester } from '../server/requests';
import { readCatalogues } from './catalogue';
import { ClubShelf } from './club-shelf';
import { Credentials, readSignIn } from './credentials';
import type { DevicePorts } from './device-ports';
import { catalogueOf, type DeviceEvent, type DeviceState, FIRST_STATE, reduce } from './device-state';
import { explain } from './explain';
import { type Authenticator, provePasskey } from './passkeys';

/** People copy codes with the spaces and dashes that make them readable. */
const compact = (code: string): string => code.replace(/[^a-z\d]/gi, '');

/** What stands in the way of deleting an account, and what would go with it. */
export interface DeletionOutlook {
  ownedClubs: string[];
  unsent: number;
}

/** Who is signed in on this device, and which of their clubs is open. */
export class Device {
  private current = FIRST_STATE;
  private signedIn: { credentials: Credentials; clubs: ClubShelf } | null = null;
  private readonly listeners = new Set<() => void>();
  private readonly request: Requester;

  private constructor(private readonly ports: DevicePorts) {
    this.request = createRequester(ports);
  }

  /** Picks up where the device left off, without waiting for the network. */
  static async launch(ports: DevicePorts): Promise<Device> {
    const device = new Device(ports);
    const [catalogues, signIn] = await Promise.all([readCatalogues(ports.settings), readSignIn(ports.secrets)]);
    device.dispatch({ type: 'cataloguesChanged', catalogues });
    if (!signIn) return device;
    device.become(signIn);
    device.dispatch({ type: 'signedIn', user: signIn.user });
    const { lastOpenId } = catalogueOf(device.state);
    if (lastOpenId) await device.clubs.open(lastOpenId).catch(() => device.dispatch({ type: 'storageFailed' }));
    return device;
  }

  get state(): DeviceState {
    return this.current;
  }

  get clubs(): ClubShelf {
    return this.account.clubs;
  }

  /** Makes a request as the signed-in user. */
  readonly call: Call = (...request) => this.account.credentials.call(...request);

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  requestCode(email: string): Promise<void> {
    return this.request<void>('POST', '/auth/code', { body: { email } }).catch(explain());
  }

  async verifyCode(email: string, code: string): Promise<void> {
    const body = { email, code: compact(code) || code, deviceName: this.ports.deviceName };
    const signIn = await this.request<SignInAnswer>('POST', '/auth/verify', { body }).catch(
      explain({ unauthorized: new RuleError('wrongSignInCode', 'code') }),
    );
    await this.accept(signIn);
  }

  async signInWithPasskey(authenticator: Authenticator): Promise<void> {
    await this.accept(await provePasskey(this.request, authenticator, this.ports.deviceName));
  }

  continueOffline(): void {
    this.dispatch({ type: 'continuedOffline' });
  }

  askToSignIn(): void {
    this.dispatch({ type: 'askedToSignIn' });
  }

  /** `clubs.sendAll` says beforehand whether there is anything to keep or discard. */
  async signOut(unsent: 'keep' | 'discard'): Promise<void> {
    const { clubs, credentials } = this.account;
    await clubs.clear(unsent);
    await credentials.forget();
    this.signedIn = null;
    this.dispatch({ type: 'signedOut' });
  }

  /** Sends everything first, so that a club made offline counts as owned and no entry is lost needlessly. */
  async prepareDeletion(): Promise<DeletionOutlook> {
    const unsent = await this.clubs.sendAll();
    await this.refreshClubs();
    const owned = catalogueOf(this.state).clubs.filter(({ role }) => role === 'owner');
    return { ownedClubs: owned.map(({ name }) => name), unsent };
  }

  async deleteAccount(): Promise<void> {
    await this.call('DELETE', '/auth/account').catch(explain());
    await this.signOut('discard');
  }

  /** For when the app comes to the foreground or the network returns. */
  wake(): void {
    void this.state.open?.syncer.sync();
  }

  async refreshClubs(): Promise<void> {
    const { credentials, clubs } = this.account;
    const listing = await credentials.call<{ clubs: ClubListing[] }>('GET', '/clubs').catch(explain());
    if (clubs === this.signedIn?.clubs) await clubs.merge(listing.clubs);
  }

  async joinClub(code: string, displayName?: string | null): Promise<void> {
    const unknown = new RuleError('wrongInviteCode', 'code');
    if (!compact(code)) throw unknown;
    const { clubId } = await this.account.credentials
      .call<{ clubId: string }>('POST', `/invites/${compact(code)}/accept`, { displayName })
      .catch(explain({ not_found: unknown }));
    await this.refreshClubs();
    await this.clubs.open(clubId);
  }

  private get account(): { credentials: Credentials; clubs: ClubShelf } {
    if (!this.signedIn) throw new Error('Nobody is signed in');
    return this.signedIn;
  }

  private async accept(signIn: SignInAnswer): Promise<void> {
    if (this.state.user?.id !== signIn.user.id) {
      await this.signedIn?.clubs.release();
      await this.signedIn?.credentials.forget();
      this.become(signIn);
    }
    await this.account.credentials.keep(signIn.token);
    this.dispatch({ type: 'signedIn', user: signIn.user });
    this.wake();
  }

  private become(signIn: SignInAnswer): void {
    const dispatch = (event: DeviceEvent): void => this.dispatch(event);
    const credentials = new Credentials(signIn, this.request, this.ports.secrets, () =>
      dispatch({ type: 'tokenRejected' }),
    );
    const owner = { userId: signIn.user.id, call: credentials.call, state: () => this.state, dispatch };
    this.signedIn = { credentials, clubs: new ClubShelf(this.ports, owner) };
  }

  private dispatch(event: DeviceEvent): void {
    this.current = reduce(this.current, event);
    for (const listener of [...this.listeners]) listener();
  }
}
