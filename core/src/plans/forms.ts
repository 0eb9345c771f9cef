import { type AnyObject, type AnySchema, mixed, type ObjectSchema, object, type Schema } from 'yup';
import type { NumberMarks } from '../money/amounts';
import { amountField, amountOf } from '../payments/form';
import { enrolments, feePlans, PLAN_KINDS, type PlanKind, pauses } from '../tables/fees';
import { id, month, optional } from '../tables/fields';
import type { Enrolment, FeePlan } from '../tables/tables';
import type { Month } from '../time/days';

/** How typed amounts are read. */
export interface Pricing {
  currency: string;
  marks: NumberMarks;
}

type Form<Values extends AnyObject> = ObjectSchema<Values, AnyObject, unknown>;
export type PlanValues = Omit<FeePlan, 'id' | 'retired'> & { price: string | null };
export type PriceValues = { fromMonth: Month; price: string | null };
export type PlacingValues = PriceValues & Pick<Enrolment, 'reason'> & { planId: string };

const priceField = ({ currency, marks }: Pricing): Schema<string | null> => amountField(currency, marks);

export const readPrice = (typed: string | null, { currency, marks }: Pricing): number =>
  amountOf(typed ?? '', currency, marks);

/** A field that the chosen kind hides is dropped, so that what was left in it cannot stop the save. */
const onlyFor = <Field extends AnySchema>(kinds: readonly PlanKind[], field: Field): Field =>
  field.when('kind', ([kind], schema) => (kinds.includes(kind) ? schema : mixed().nullable().strip()));

const PRICED_KINDS = PLAN_KINDS.filter((kind) => kind !== 'free');

export const planForm = (pricing: Pricing): Form<PlanValues> =>
  object({
    name: feePlans.fields.name,
    kind: feePlans.fields.kind,
    everyMonths: onlyFor(['recurring'], feePlans.fields.everyMonths),
    classes: onlyFor(['card'], feePlans.fields.classes),
    validMonths: onlyFor(['card'], feePlans.fields.validMonths),
    price: onlyFor(PRICED_KINDS, priceField(pricing)),
  });

export const planNameForm = feePlans.schema.pick(['name']);

export const priceForm = (pricing: Pricing): Form<PriceValues> =>
  object({ fromMonth: month(), price: priceField(pricing) });

export const placingForm = (pricing: Pricing): Form<PlacingValues> =>
  object({
    planId: id(),
    fromMonth: month(),
    price: optional(priceField(pricing)),
    reason: enrolments.fields.reason,
  });

export const pauseForm = object(pauses.fields).omit(['studentId']);
export const monthForm = object({ month: month() });
