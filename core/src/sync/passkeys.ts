import { mixed, object } from 'yup';
import { LENGTHS, optional, text } from '../tables/fields';

/** What WebAuthn asks of an authenticator, and what that answers. Only the two ends read them. */
export type PasskeyOptions = object;
export type PasskeyResponse = { id: string };

export interface PasskeyListing {
  id: string;
  name: string | null;
  createdAt: number;
  usedAt: number | null;
}

const CREDENTIAL_ID = /^[\w-]{1,1400}$/;
export const isCredentialId = (id: unknown): boolean => typeof id === 'string' && CREDENTIAL_ID.test(id);

const response = mixed<PasskeyResponse>()
  .required('required')
  .test('response', 'required', (value) => isCredentialId(value?.id));

export const passkeySignInRequest = object({ response });
export const newPasskeyRequest = object({ response, name: optional(text(LENGTHS.name)) });
