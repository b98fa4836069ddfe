import type { FormikProps } from 'formik';

import type { TextFieldProps } from './TextField';

type FieldProps = Pick<TextFieldProps, 'value' | 'onChangeText' | 'error'>;

/** Connects a `TextField` to field `name` of `form`. Its error shows after the first submit. */
export function getFieldProps<Name extends string, Values extends Record<Name, string>>(
  form: FormikProps<Values>,
  name: Name,
): FieldProps {
  return {
    value: form.values[name],
    onChangeText: (text) => void form.setFieldValue(name, text),
    error: form.submitCount > 0 ? form.getFieldMeta(name).error : undefined,
  };
}
