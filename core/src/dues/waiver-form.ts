import { object } from 'yup';
import { waivers } from '../tables/fees';

export const waiverForm = object({ reason: waivers.fields.reason });
