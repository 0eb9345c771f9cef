import { yupResolver } from '@hookform/resolvers/yup';
import { type DefaultValues, type FieldValues, type UseFormReturn, useForm } from 'react-hook-form';
import type { AnyObject, AnyObjectSchema, ObjectSchema } from 'yup';

/** A form checked by a schema made of core's fields, whose messages are `Problem`s. */
export function useSchemaForm<Values extends FieldValues>(
  schema: ObjectSchema<Values, AnyObject, unknown>,
  defaultValues: NoInfer<DefaultValues<Values>>,
): UseFormReturn<Values> {
  return useForm<Values>({ resolver: yupResolver(schema as AnyObjectSchema), defaultValues });
}
