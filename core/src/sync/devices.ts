import { object } from 'yup';
import { LENGTHS, optional, text } from '../tables/fields';

/** A device that is signed in to the caller's account. */
export interface DeviceListing {
  id: string;
  name: string | null;
  createdAt: number;
  /** Right to within a minute. */
  syncedAt: number | null;
  isCurrent: boolean;
}

/** What either way of signing in may add to its body. */
export const namedDeviceRequest = object({ deviceName: optional(text(LENGTHS.name)) });
