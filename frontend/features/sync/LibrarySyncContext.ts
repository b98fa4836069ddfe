import { createContext } from 'react';

import type { LibrarySync } from './engine/LibrarySync';

export const LibrarySyncContext = createContext<LibrarySync | null>(null);
