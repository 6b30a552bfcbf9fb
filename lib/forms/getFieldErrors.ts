import { ValidationError, type AnyObjectSchema } from 'yup';

/**
 * Returns each invalid field's first message in the shape of a TanStack Form validator. yup's own
 * Standard Schema adapter is asynchronous, so its errors would lag behind typing.
 */
export function getFieldErrors(
  schema: AnyObjectSchema,
  values: object,
): { fields: Record<string, string> } | undefined {
  try {
    schema.validateSync(values, { abortEarly: false });
    return undefined;
  } catch (error) {
    if (!ValidationError.isError(error)) throw error;
    const fields: Record<string, string> = {};
    for (const { path = '', message } of error.inner) fields[path] ??= message;
    return { fields };
  }
}
