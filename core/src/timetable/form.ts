import { object } from 'yup';
import { day } from '../tables/fields';

/** The day from which a class is changed or ended. */
export const changeFromForm = object({ day: day() });
