import type { ReactElement } from 'react';

import Button from './Button';
import RequestErrorNotice from './RequestErrorNotice';

type Props = {
  label: string;
  request: { error: Error | null; isPending: boolean };
  onPress: () => void;
};

/** The button that sends `request`, below the error of its last attempt. */
export default function SubmitButton({ label, request, onPress }: Props): ReactElement {
  return (
    <>
      <RequestErrorNotice error={request.error} />
      <Button label={label} isLoading={request.isPending} onPress={onPress} />
    </>
  );
}
