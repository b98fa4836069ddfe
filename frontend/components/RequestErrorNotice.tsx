import type { ReactElement } from 'react';

import Notice from './Notice';
import { useErrorMessage } from './useErrorMessage';

type Props = { error: Error | null };

export default function RequestErrorNotice({ error }: Props): ReactElement | null {
  const getErrorMessage = useErrorMessage();
  return error && <Notice tone="danger" message={getErrorMessage(error)} />;
}
