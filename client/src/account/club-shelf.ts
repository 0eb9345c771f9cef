import { derivedId } from '@rollbook/core/ids';
import { sumOf } from '@rollbook/core/lists';
import { RuleError, withLimit } from '@rollbook/core/problems';
import type { ClubListing } from '@rollbook/core/sync/wire';
import type { Club } from '@rollbook/core/tables/tables';
import pLimit from 'p-limit';
import { deleteFromServer } from '../club/delete-club';
import { type ClubRows, fillClub } from '../club/fill-club';
import { type ClubDetails, foundClub } from '../club/found-club';
import { leaveOnServer } from '../club/leave-club';
import type { Call } from '../server/requests';
import type { ClubStore } from '../store/club-store';
import { type KeptEntry, listKeptEntries } from '../sync/kept-entries';
import {
  type Catalogue,
  type Catalogues,
  countDatabases,
  EMPTY_CATALOGUE,
  type KnownClub,
  type LossReason,
  withClub,
  withListing,
  withLoss,
  withoutClub,
  writeCatalogues,
} from './catalogue';
import type { DevicePorts } from './device-ports';
import type { DeviceEvent, DeviceState } from './device-state';
import { closeClubFile, type OpenClub, openClubFile } from './open-club';

interface Owner {
  userId: string;
  call: Call;
  state(): DeviceState;
  dispatch(event: DeviceEvent): void;
}

function lossOf({ syncer }: OpenClub): LossReason | null {
  const { refusal } = syncer.status;
  return refusal === 'membership_removed' || refusal === 'club_deleted' ? refusal : null;
}

/** One account's clubs on this device, or those that have no account. Changes take turns, so no database is removed while it is in use. */
export class ClubShelf {
  private readonly inTurn = pLimit(1);

  constructor(
    private readonly ports: DevicePorts,
    private readonly owner: Owner,
  ) {}

  /** One club must be taken off before another is opened or made. */
  get isFull(): boolean {
    return countDatabases(this.owner.state().catalogues) >= this.ports.mostDatabases;
  }

  merge(listing: readonly ClubListing[]): Promise<void> {
    return this.inTurn(async () => {
      await this.record((catalogue) => withListing(catalogue, listing));
      // Being left out wipes nothing, but a sync gets the explicit answer without the club having to be opened.
      for (const club of this.held()) if (!listing.some(({ id }) => id === club.id)) await this.send(club);
    });
  }

  create(details: ClubDetails): Promise<void> {
    return this.createBy(details.name.trim(), (store) => foundClub(store, details));
  }

  /** Makes a club under a new id, and opens it. If `fill` fails, nothing of it stays. */
  createBy(name: string, fill: (store: ClubStore) => Promise<unknown>): Promise<void> {
    return this.add(this.ports.newId(), name, fill);
  }

  /** Makes a club of the given rows, and opens it. */
  createFrom(rows: ClubRows, onProgress: (fraction: number) => void): Promise<void> {
    const { id, name } = rows.clubs[0] as Club;
    return this.add(id, name, (store) => fillClub(store, rows, onProgress));
  }

  /** Clears away what a crash left of a club that was being made. */
  sweep(): Promise<void> {
    return this.inTurn(async () => {
      for (const { id } of this.held().filter(({ isUnfinished }) => isUnfinished)) {
        // Opening makes the file if the crash came before that, since a missing one cannot be removed.
        await this.visit(this.find(id), async () => {});
        await this.remove(id, (catalogue) => withoutClub(catalogue, id));
      }
    });
  }

  /** Moves a club to an account's shelf in one write, so that a crash leaves it on exactly one. */
  passTo(userId: string, clubId: string): Promise<void> {
    return this.inTurn(async () => {
      await this.noteName();
      await this.shut();
      const theirs = withClub(this.owner.state().catalogues[userId] ?? EMPTY_CATALOGUE, this.find(clubId));
      await this.record((catalogue) => withoutClub(catalogue, clubId), { [userId]: { ...theirs, lastOpenId: clubId } });
    });
  }

  open(clubId: string): Promise<void> {
    return this.inTurn(async () => this.show(await this.reserve(this.find(clubId))));
  }

  close(): Promise<void> {
    return this.inTurn(async () => {
      await this.noteName();
      await this.shut();
      await this.record((catalogue) => ({ ...catalogue, lastOpenId: null }));
    });
  }

  /** Lets go of the open database, and remembers it for the next launch. */
  release(): Promise<void> {
    return this.inTurn(() => this.shut());
  }

  /** Tries to send everything, and counts the entries that still exist only here. */
  sendAll(): Promise<number> {
    return this.inTurn(async () => {
      let unsent = 0;
      for (const club of this.held()) unsent += await this.send(club);
      return unsent + sumOf(this.catalogue.lost, (club) => club.unsent.length);
    });
  }

  /** The same for one club. */
  sendOne(clubId: string): Promise<number> {
    return this.inTurn(() => this.send(this.find(clubId)));
  }

  /** Frees a club's place on the device, if the server has all of it. */
  takeOff(clubId: string): Promise<void> {
    return this.inTurn(async () => {
      const club = this.find(clubId);
      if ((await this.send(club)) > 0) throw new RuleError('notFullySynced');
      if (this.held().some(({ id }) => id === clubId))
        await this.remove(clubId, (catalogue) => withClub(catalogue, { ...club, file: null }));
    });
  }

  /** Removes the account's clubs from the device. Those with unsent entries go only if told to. */
  clear(unsent: 'keep' | 'discard'): Promise<void> {
    return this.inTurn(async () => {
      await this.shut();
      for (const club of this.held()) {
        const kept = unsent === 'keep' && (await this.unsentIn(club)).length > 0;
        if (!kept) await this.remove(club.id, (catalogue) => withoutClub(catalogue, club.id));
      }
      const lost = unsent === 'keep' ? this.catalogue.lost.filter((club) => club.unsent.length > 0) : [];
      await this.record(() => ({ clubs: this.held(), lost, lastOpenId: null }));
    });
  }

  /** Deletes a club for everyone. It stays on the device unless the server has let go of it. */
  delete(clubId: string): Promise<void> {
    return this.giveUp(clubId, deleteFromServer);
  }

  /** Unsent entries go with the club. `sendOne` says beforehand how many there are. */
  leave(clubId: string): Promise<void> {
    return this.giveUp(clubId, leaveOnServer);
  }

  dismissLost(clubId: string): Promise<void> {
    return this.inTurn(() =>
      this.record((catalogue) => ({ ...catalogue, lost: catalogue.lost.filter(({ id }) => id !== clubId) })),
    );
  }

  private get catalogue(): Catalogue {
    return this.owner.state().catalogues[this.owner.userId] ?? EMPTY_CATALOGUE;
  }

  private add(id: string, name: string, fill: (store: ClubStore) => Promise<unknown>): Promise<void> {
    return this.inTurn(async () => {
      if (this.catalogue.clubs.some((club) => club.id === id)) throw new RuleError('clubAlreadyHere');
      const { file } = await this.reserve({ id, name, role: 'owner', file: null, isUnfinished: true });
      const club: KnownClub = { id, name, role: 'owner', file };
      try {
        await this.visit(club, ({ store }) => fill(store));
      } catch (error) {
        await this.remove(id, (catalogue) => withoutClub(catalogue, id));
        throw error;
      }
      await this.record((catalogue) => withClub(catalogue, club));
      await this.show(club);
    });
  }

  private giveUp(clubId: string, tellServer: (open: OpenClub) => Promise<void>): Promise<void> {
    return this.inTurn(async () => {
      await this.visit(this.find(clubId), tellServer);
      await this.remove(clubId, (catalogue) => withoutClub(catalogue, clubId));
    });
  }

  private held(): KnownClub[] {
    return this.catalogue.clubs.filter(({ file }) => file !== null);
  }

  private find(clubId: string): KnownClub {
    const club = this.catalogue.clubs.find(({ id }) => id === clubId);
    if (!club) throw new RuleError('gone');
    return club;
  }

  private async record(change: (catalogue: Catalogue) => Catalogue, others: Catalogues = {}): Promise<void> {
    const catalogues = { ...this.owner.state().catalogues, ...others, [this.owner.userId]: change(this.catalogue) };
    await writeCatalogues(this.ports.settings, catalogues);
    this.owner.dispatch({ type: 'cataloguesChanged', catalogues });
  }

  /** A file is in the catalogue before it exists, so that a crash leaves none that nobody counts. */
  private async reserve(club: KnownClub): Promise<KnownClub> {
    if (club.file) return club;
    if (this.isFull) throw new RuleError(withLimit('deviceFull', this.ports.mostDatabases));
    const reserved = { ...club, file: `${derivedId(this.owner.userId, club.id)}.db` };
    await this.record((catalogue) => withClub(catalogue, reserved));
    return reserved;
  }

  private async openFile({ id, file }: KnownClub): Promise<OpenClub> {
    if (!file) throw new RuleError('gone');
    const { userId, call } = this.owner;
    try {
      return await openClubFile(this.ports, file, { clubId: id, userId, call });
    } catch (error) {
      this.owner.dispatch({ type: 'storageFailed' });
      throw error;
    }
  }

  private async show(club: KnownClub): Promise<void> {
    if (this.owner.state().open?.id === club.id) return;
    await this.shut();
    if (this.catalogue.lastOpenId !== club.id)
      await this.record((catalogue) => ({ ...catalogue, lastOpenId: club.id }));
    const open = await this.openFile(club);
    const unsubscribe = open.syncer.subscribe(() => {
      if (!lossOf(open)) return;
      unsubscribe();
      this.inTurn(() => (this.owner.state().open === open ? this.send(club) : 0)).catch(() =>
        this.owner.dispatch({ type: 'storageFailed' }),
      );
    });
    this.owner.dispatch({ type: 'clubOpened', club: open });
    if (open.reach === 'server') open.syncer.start();
  }

  private async shut(): Promise<void> {
    const { open } = this.owner.state();
    this.owner.dispatch({ type: 'clubClosed' });
    if (open) await closeClubFile(open);
  }

  private async visit<Result>(club: KnownClub, work: (open: OpenClub) => Promise<Result>): Promise<Result> {
    const { open } = this.owner.state();
    if (open?.id === club.id) return work(open);
    const visited = await this.openFile(club);
    return work(visited).finally(() => closeClubFile(visited));
  }

  /** The catalogue's own name for a club is as old as the server's last listing. */
  private async latestName(club: KnownClub): Promise<string> {
    const row = await this.visit(club, ({ store }) => store.read((db) => db.find('clubs', club.id)));
    return (row ?? club).name;
  }

  private async noteName(): Promise<void> {
    const { open } = this.owner.state();
    if (!open) return;
    const club = this.find(open.id);
    // Leaving a club must work even when its database does not.
    const name = await this.latestName(club).catch(() => club.name);
    await this.record((catalogue) => withClub(catalogue, { ...club, name }));
  }

  private unsentIn(club: KnownClub): Promise<KeptEntry[]> {
    return this.visit(club, ({ store }) => store.read(listKeptEntries));
  }

  /** Syncs a club and counts what is left unsent. Only the server's explicit answer wipes it. */
  private async send(club: KnownClub): Promise<number> {
    const reason = await this.visit(club, async (open) => {
      if (!lossOf(open)) await open.syncer.sync();
      return lossOf(open);
    });
    // Closing first means that no last tap can land after the entries are listed.
    if (reason && this.owner.state().open?.id === club.id) await this.shut();
    const unsent = await this.unsentIn(club);
    if (!reason) return unsent.length;
    const name = await this.latestName(club);
    // The entries are safe in the catalogue before their database goes.
    await this.record((catalogue) => withLoss(catalogue, { id: club.id, name, reason, unsent }));
    await this.remove(club.id, (catalogue) => withoutClub(catalogue, club.id));
    return 0;
  }

  private async remove(clubId: string, change: (catalogue: Catalogue) => Catalogue): Promise<void> {
    const { file } = this.find(clubId);
    if (this.owner.state().open?.id === clubId) await this.shut();
    if (file) await this.ports.databases.remove(file);
    await this.record(change);
  }
}
