import type { ComponentProps } from 'react';

import type ToolButton from '@/components/ToolButton';

/** One button of a `ToolStrip` or `ToolRow`. `id` is unique within its list. */
export type Tool = ComponentProps<typeof ToolButton> & { id: string };
