import { type InferType, object } from 'yup';
import { clubs, memberships } from '../tables/club';
import { email, flag, id, optional, text } from '../tables/fields';

// The bodies of the account and club routes. The forms that send them use the same schemas.

export const SIGN_IN_CODE_DIGITS = 6;
export const INVITE_CODE_LENGTH = 8;
const LONGEST_TYPED_CODE = 40;
const LONGEST_LANGUAGE_TAG = 35;

export const typedCode = text(LONGEST_TYPED_CODE);
const { displayName } = memberships.fields;
const { name, sport, currency, timeZone } = clubs.fields;

export const codeRequest = object({ email: email() });
export const languageRequest = object({ language: optional(text(LONGEST_LANGUAGE_TAG)) });
export const verifyRequest = object({ email: email(), code: typedCode });
export const newClubRequest = object({ id: id(), name, sport, currency, timeZone, displayName });
export const inviteRequest = object({ clubId: id() });
/** With `mayRepeat`, a code that is used or expired still leads a present member to their club. */
export const acceptInviteRequest = object({ displayName, mayRepeat: optional(flag()) });
export type AcceptInviteRequest = InferType<typeof acceptInviteRequest>;

export type NewClubRequest = InferType<typeof newClubRequest>;
