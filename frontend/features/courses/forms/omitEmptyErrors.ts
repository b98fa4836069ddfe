/** Formik treats every key of the error object as an error, even one whose value is undefined. */
export function omitEmptyErrors(
  errors: Record<string, string | undefined>,
): Record<string, string | undefined> {
  return Object.fromEntries(Object.entries(errors).filter(([, message]) => message !== undefined));
}
