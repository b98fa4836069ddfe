import { useLayout } from '@/components/useLayout';
import { SIZES } from '@/constants/theme';

const WIDE_MIN_WIDTH = 720;
const MIN_ROW_WIDTH = 360;
const MIN_TILE_WIDTH = 270;

type ListLayout = {
  /** The header has room for the main actions, and the filters fit beside the search field. */
  isWide: boolean;
  /** A tile has its map above the text. A row has it at the left. */
  cardShape: 'row' | 'tile';
  columnCount: number;
};

export function useListLayout(): ListLayout {
  const { width, isTablet } = useLayout();
  const minCardWidth = isTablet ? MIN_TILE_WIDTH : MIN_ROW_WIDTH;
  return {
    isWide: width >= WIDE_MIN_WIDTH,
    cardShape: isTablet ? 'tile' : 'row',
    columnCount: Math.max(1, Math.floor(Math.min(width, SIZES.pageMaxWidth) / minCardWidth)),
  };
}
