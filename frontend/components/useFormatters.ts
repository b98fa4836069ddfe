import { createContext, useContext } from 'react';

import type { Formatters } from '@/domain/units/createFormatters';

export const FormattersContext = createContext<Formatters | null>(null);

/** Returns the number and date formatters of the current language. */
export function useFormatters(): Formatters {
  const formatters = useContext(FormattersContext);
  if (!formatters) throw new Error('useFormatters requires a FormattersContext provider');
  return formatters;
}
