import type { CourseType, DogSize, EntryPosition, TurnDirection, Units } from './types';

export const COURSE_TYPES: readonly CourseType[] = ['agility', 'jumping', 'hooper'];
export const DOG_SIZES: readonly DogSize[] = ['small', 'large'];
export const ENTRY_POSITIONS: readonly EntryPosition[] = ['entry', 'exit', 'center'];
export const TURN_DIRECTIONS: readonly TurnDirection[] = ['auto', 'left', 'right'];
export const UNITS: readonly Units[] = ['m', 'ft'];
