import { SIZES } from '@/constants/theme';

import { useLayout } from './useLayout';

const TWO_COLUMN_MIN_WIDTH = 780;
const TWO_COLUMN_MAX_WIDTH = 1040;

export function useFormLayout(): { hasTwoColumns: boolean; maxWidth: number } {
  const hasTwoColumns = useLayout().width >= TWO_COLUMN_MIN_WIDTH;
  return { hasTwoColumns, maxWidth: hasTwoColumns ? TWO_COLUMN_MAX_WIDTH : SIZES.formMaxWidth };
}
