import { set, type FieldErrors, type FieldValues, type Resolver } from 'react-hook-form';
import type { ZodType } from 'zod';

/** Validates a form with `schema`. Through @hookform/resolvers, Metro bundles react-hook-form twice. */
export function createZodResolver<Values extends FieldValues, Output>(
  schema: ZodType<Output, Values>,
): Resolver<Values, unknown, Output> {
  return (values) => {
    const result = schema.safeParse(values);
    if (result.success) return { values: result.data, errors: {} };
    const errors: FieldErrors<Values> = {};
    // In reverse, so that each field ends up with its first issue.
    for (const { path, code, message } of [...result.error.issues].reverse()) {
      set(errors, path.join('.'), { type: code, message });
    }
    return { values: {}, errors };
  };
}
