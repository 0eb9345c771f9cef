import { object } from 'yup';
import { promotions } from '../tables/people';

export const gradingDayForm = object({ date: promotions.fields.date });
