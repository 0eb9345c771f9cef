import { object } from 'yup';
import { LENGTHS, optional, text } from '../tables/fields';

export const waiverForm = object({ reason: optional(text(LENGTHS.line)) });
