import type { User } from '@rollbook/core/sync/wire';
import { type Catalogue, type Catalogues, EMPTY_CATALOGUE } from './catalogue';
import type { OpenClub } from './open-club';
import { LOCAL_USER_ID } from './reach';

export interface DeviceState {
  user: User | null;
  /** After "Continue offline" a rejected token is `setAside`, and Sign-in stays away until it is asked for. */
  token: 'accepted' | 'rejected' | 'setAside';
  /** `alone`: the user chose to go without an account. `connecting`: they want the open club on a server. */
  course: 'signIn' | 'alone' | 'connecting';
  catalogues: Catalogues;
  open: OpenClub | null;
  /** A club's database would not open or could not be removed. */
  storageFailed: boolean;
  /** Students have the device, and nothing but the kiosk may be shown. */
  isKiosk: boolean;
}

export type DeviceEvent =
  | { type: 'signedIn'; user: User }
  | { type: 'signedOut' }
  | { type: 'tokenRejected' }
  | { type: 'continuedOffline' }
  | { type: 'askedToSignIn' }
  | { type: 'courseChosen'; course: DeviceState['course'] }
  | { type: 'cataloguesChanged'; catalogues: Catalogues }
  | { type: 'clubOpened'; club: OpenClub }
  | { type: 'clubClosed' }
  | { type: 'storageFailed' }
  | { type: 'kioskChanged'; isKiosk: boolean };

export const FIRST_STATE: DeviceState = {
  user: null,
  token: 'accepted',
  course: 'signIn',
  catalogues: {},
  open: null,
  storageFailed: false,
  isKiosk: false,
};

export function reduce(state: DeviceState, event: DeviceEvent): DeviceState {
  switch (event.type) {
    case 'signedIn':
      return { ...state, user: event.user, token: 'accepted' };
    case 'signedOut':
      return { ...FIRST_STATE, catalogues: state.catalogues, isKiosk: state.isKiosk };
    case 'tokenRejected':
      return state.token === 'accepted' ? { ...state, token: 'rejected' } : state;
    case 'continuedOffline':
      return state.token === 'rejected' ? { ...state, token: 'setAside' } : state;
    case 'askedToSignIn':
      return state.token === 'setAside' ? { ...state, token: 'rejected' } : state;
    case 'courseChosen':
      return { ...state, course: event.course };
    case 'cataloguesChanged':
      return { ...state, catalogues: event.catalogues };
    case 'clubOpened':
      return { ...state, open: event.club, storageFailed: false };
    case 'clubClosed':
      return { ...state, open: null, storageFailed: false };
    case 'storageFailed':
      return { ...state, storageFailed: true };
    case 'kioskChanged':
      return { ...state, isKiosk: event.isKiosk };
  }
}

export function needsSignIn({ user, token, course }: DeviceState): boolean {
  if (!user) return course !== 'alone';
  return course === 'connecting' ? token !== 'accepted' : token === 'rejected';
}

/** The clubs that belong to no account, the demo among them. */
export const localCatalogueOf = ({ catalogues }: DeviceState): Catalogue =>
  catalogues[LOCAL_USER_ID] ?? EMPTY_CATALOGUE;

/** The signed-in account's clubs. No other account's are ever shown. */
export const catalogueOf = ({ user, catalogues }: DeviceState): Catalogue =>
  (user && catalogues[user.id]) ?? EMPTY_CATALOGUE;
