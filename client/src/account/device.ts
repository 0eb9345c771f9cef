import type { Language } from '@rollbook/core/languages';
import { RuleError } from '@rollbook/core/problems';
import type { ClubListing, SignInAnswer } from '@rollbook/core/sync/wire';
import type { ClubRows } from '../club/fill-club';
import { claimPlace } from '../club/upload-club';
import { KioskLock } from '../kiosk/lock';
import { chooseServerUrl, readServerUrl } from '../server/address';
import { type Call, createRequester, type Requester, Unreachable } from '../server/requests';
import { readCatalogues } from './catalogue';
import { ClubShelf } from './club-shelf';
import { Credentials, readSignIn, type SignIn } from './credentials';
import type { DevicePorts } from './device-ports';
import { catalogueOf, type DeviceEvent, type DeviceState, FIRST_STATE, localCatalogueOf, reduce } from './device-state';
import { explain } from './explain';
import { type Authenticator, provePasskey } from './passkeys';
import { DEMO_CLUB_ID, LOCAL_USER_ID } from './reach';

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

  /** The clubs that have no account, and no way to the network. */
  readonly localClubs: ClubShelf;
  readonly kiosk: KioskLock;

  private constructor(
    private readonly ports: DevicePorts,
    private server: string,
  ) {
    this.kiosk = new KioskLock(ports, (isKiosk) => this.dispatch({ type: 'kioskChanged', isKiosk }));
    this.localClubs = new ClubShelf(ports, {
      userId: LOCAL_USER_ID,
      call: () => Promise.reject(new Unreachable('This club has no server')),
      state: () => this.state,
      dispatch: (event) => this.dispatch(event),
    });
  }

  /** Picks up where the device left off, without waiting for the network. */
  static async launch(ports: DevicePorts): Promise<Device> {
    const device = new Device(ports, await readServerUrl(ports));
    const [catalogues, signIn] = await Promise.all([
      readCatalogues(ports.settings),
      readSignIn(ports.secrets, device.server),
      device.kiosk.load(),
    ]);
    device.dispatch({ type: 'cataloguesChanged', catalogues });
    if (signIn) {
      device.become(signIn);
      device.dispatch({ type: 'signedIn', user: signIn.user });
    }
    await device.reopen().catch(() => device.dispatch({ type: 'storageFailed' }));
    return device;
  }

  get state(): DeviceState {
    return this.current;
  }

  /** The shelf of the open club. With none open it is the account's, if there is one. */
  get clubs(): ClubShelf {
    const isLocalOpen = localCatalogueOf(this.state).lastOpenId !== null;
    return this.signedIn && !isLocalOpen ? this.signedIn.clubs : this.localClubs;
  }

  /** Makes a request as the signed-in user. */
  readonly call: Call = (...request) => this.account.credentials.call(...request);

  readonly subscribe = (listener: () => void): (() => void) => {
    this.listeners.add(listener);
    return () => this.listeners.delete(listener);
  };

  /** Empty on a phone that has not been told its server. */
  get serverUrl(): string {
    return this.server;
  }

  async chooseServer(address: string): Promise<void> {
    if (this.signedIn) throw new Error('The server can be changed only while signed out');
    this.server = await chooseServerUrl(this.ports, address);
  }

  requestCode(email: string, language?: Language): Promise<void> {
    return this.request<void>('POST', '/auth/code', { body: { email, language } }).catch(explain());
  }

  async verifyCode(email: string, code: string): Promise<void> {
    const { serverUrl } = this;
    const body = { email, code: compact(code) || code, deviceName: this.ports.deviceName };
    const signIn = await this.request<SignInAnswer>('POST', '/auth/verify', { body }).catch(
      explain({ unauthorized: new RuleError('wrongSignInCode', 'code') }),
    );
    await this.accept({ ...signIn, serverUrl });
  }

  async signInWithPasskey(authenticator: Authenticator): Promise<void> {
    const { serverUrl } = this;
    await this.accept({ ...(await provePasskey(this.request, authenticator, this.ports.deviceName)), serverUrl });
  }

  choose(course: DeviceState['course']): void {
    this.dispatch({ type: 'courseChosen', course });
  }

  /** Opens the demo club, first making it of `rows` if the device has none. */
  async openDemo(rows: () => Promise<ClubRows>, onProgress: (fraction: number) => void): Promise<void> {
    if (localCatalogueOf(this.state).clubs.some(({ id }) => id === DEMO_CLUB_ID))
      await this.localClubs.open(DEMO_CLUB_ID);
    else await this.localClubs.createFrom(await rows(), onProgress);
    this.choose('alone');
  }

  async removeDemo(): Promise<void> {
    if (localCatalogueOf(this.state).clubs.length === 1) this.choose('signIn');
    await this.localClubs.delete(DEMO_CLUB_ID);
  }

  /** Gives the open club to the account, whose sync then uploads it. If the server refuses, it stays as it was. */
  async connect(): Promise<void> {
    const { open, user } = this.state;
    if (!user || open?.reach !== 'device') throw new Error('Only a club on this device can be connected');
    await claimPlace({ store: open.store, call: this.call });
    await this.localClubs.passTo(user.id, open.id);
    this.choose('signIn');
    await this.clubs.open(open.id);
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
    if (this.state.open?.reach === 'server') void this.state.open.syncer.sync();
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
      .call<{ clubId: string }>('POST', `/invites/${compact(code)}/accept`, { displayName, mayRepeat: true })
      .catch(explain({ not_found: unknown }));
    await this.refreshClubs();
    if (this.clubs === this.localClubs) await this.localClubs.close();
    await this.clubs.open(clubId);
  }

  private get request(): Requester {
    return this.requesterFor(this.server);
  }

  private requesterFor(serverUrl: string): Requester {
    const { fetch, clock } = this.ports;
    return createRequester({ serverUrl, fetch, clock });
  }

  private get account(): { credentials: Credentials; clubs: ClubShelf } {
    if (!this.signedIn) throw new Error('Nobody is signed in');
    return this.signedIn;
  }

  private async reopen(): Promise<void> {
    await this.localClubs.sweep();
    await this.signedIn?.clubs.sweep();
    const local = localCatalogueOf(this.state);
    if (local.clubs.length > 0) this.choose('alone');
    const clubId = local.lastOpenId ?? catalogueOf(this.state).lastOpenId;
    if (clubId) await this.clubs.open(clubId);
  }

  private async accept(signIn: SignIn): Promise<void> {
    if (signIn.serverUrl !== this.server) return;
    if (this.state.user?.id !== signIn.user.id) {
      if (this.clubs !== this.localClubs) await this.clubs.release();
      await this.signedIn?.credentials.forget();
      this.become(signIn);
    }
    await this.account.credentials.keep(signIn.token);
    this.dispatch({ type: 'signedIn', user: signIn.user });
    this.wake();
  }

  private become(signIn: SignIn): void {
    const request = this.requesterFor(signIn.serverUrl);
    const dispatch = (event: DeviceEvent): void => this.dispatch(event);
    const credentials = new Credentials(signIn, request, this.ports.secrets, () => dispatch({ type: 'tokenRejected' }));
    const owner = { userId: signIn.user.id, call: credentials.call, state: () => this.state, dispatch };
    this.signedIn = { credentials, clubs: new ClubShelf(this.ports, owner) };
  }

  private dispatch(event: DeviceEvent): void {
    this.current = reduce(this.current, event);
    for (const listener of [...this.listeners]) listener();
  }
}
