import { useLayout } from '@/components/useLayout';

/** Below these widths a side panel would leave the canvas narrower than on a phone. */
const SIDE_PANEL_MIN_WIDTH = { portrait: 740, landscape: 940 };

type EditorLayoutOptions = {
  isLandscape: boolean;
  /** True where a side panel replaces the compact toolbar. */
  hasSidePanel: boolean;
  /** True on an upright phone. */
  hasBottomToolbar: boolean;
};

export function useEditorLayout(): EditorLayoutOptions {
  const { width, isLandscape, isTablet } = useLayout();
  const hasSidePanel =
    isTablet && width >= SIDE_PANEL_MIN_WIDTH[isLandscape ? 'landscape' : 'portrait'];
  return { isLandscape, hasSidePanel, hasBottomToolbar: !hasSidePanel && !isLandscape };
}
