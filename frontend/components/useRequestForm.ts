import { useMutation, type UseMutationResult } from '@tanstack/react-query';
import { useFormik, type FormikProps, type FormikValues } from 'formik';
import { object, type ObjectShape } from 'yup';

type Options<Values> = {
  initialValues: Values;
  fieldSchemas: ObjectShape;
  sendRequest: (values: Values) => Promise<void>;
  onSuccess?: () => void;
};

type RequestForm<Values> = {
  form: FormikProps<Values>;
  request: UseMutationResult<void, Error, Values>;
};

/** A form that sends its values to the server, one request at a time. */
export function useRequestForm<Values extends FormikValues>({
  initialValues,
  fieldSchemas,
  sendRequest,
  onSuccess,
}: Options<Values>): RequestForm<Values> {
  const request = useMutation({ mutationFn: sendRequest, onSuccess });
  const form = useFormik({
    initialValues,
    validationSchema: object(fieldSchemas),
    onSubmit: (values) => {
      // The Enter key also submits while the button is disabled.
      if (!request.isPending) request.mutate(values);
    },
  });
  return { form, request };
}
