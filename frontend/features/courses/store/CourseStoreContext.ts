import { createContext } from 'react';

import type { CourseStore } from './CourseStore';

export const CourseStoreContext = createContext<CourseStore | null>(null);
