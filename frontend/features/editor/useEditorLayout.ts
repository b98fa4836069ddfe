import { useLayout } from '@/components/useLayout';

/** Below this width a side panel would leave the canvas narrower than on a phone. */
const SIDE_PANEL_MIN_WIDTH = 740;

type EditorLayoutOptions = {
  isLandscape: boolean;
  /** True where a side panel replaces the compact toolbar. */
  hasSidePanel: boolean;
  /** True on an upright phone. */
  hasBottomToolbar: boolean;
};

export function useEditorLayout(): EditorLayoutOptions {
  const { width, isLandscape, isTablet } = useLayout();
  const hasSidePanel = isTablet && width >= SIDE_PANEL_MIN_WIDTH;
  return { isLandscape, hasSidePanel, hasBottomToolbar: !hasSidePanel && !isLandscape };
}
