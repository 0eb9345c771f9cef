import { pickFields } from '../tables/rows';
import { sessionDetails } from '../tables/sessions';
import type { Session } from '../tables/tables';

/** What a session and a series both say of a class, besides when it is. */
export type Details = Pick<Session, keyof typeof sessionDetails>;

const FIELDS = Object.keys(sessionDetails);

export const detailsOf = (source: Details): Details => pickFields(source, FIELDS) as Details;
