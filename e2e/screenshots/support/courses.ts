import { createFixtureId, createNumberedCourse } from '@/dev/testing/courseFixtures';
import { COURSE_LIMITS } from '@/domain/course/limits';
import type { Course, ObstacleKind } from '@/domain/course/types';

import sampleCourses from '../../../backend/dev/sample_courses.json';

const SMALL_KINDS: ObstacleKind[] = ['jump', 'jump', 'tyre', 'wall', 'oxer', 'hoop', 'longJump'];
const COLUMN_COUNT = 20;

export const SAMPLE_COURSES = sampleCourses as Course[];

/** `NESTED_COURSE` has `COURSE` as its underlay. */
export const [COURSE, NESTED_COURSE] = SAMPLE_COURSES;

const EMPTY_COURSE = createNumberedCourse([], {
  id: createFixtureId(901),
  title: 'Club night',
});

export const LONG_TEXT_COURSE: Course = {
  ...COURSE,
  id: createFixtureId(902),
  title: 'Weltmeisterschaftsqualifikationslauf der Landesgruppe Mecklenburg-Vorpommern A3',
  club: 'Hundesportverein Gebrauchshundefreunde Garmisch-Partenkirchen und Umgebung e. V.',
  event: 'Internationales Frühjahrsjubiläumsturnier mit Landesverbandsmeisterschaft 2027',
  judge: 'Maximiliane Alexandra von Hohenzollern-Sigmaringen und Schwarzenberg-Rothenfels',
  grade: 'Seniorenklasse mit Sonderwertung',
  labels: Array.from(
    { length: COURSE_LIMITS.labelCount },
    (_, index) => `Meisterschaftsvorbereitung ${index + 1}`,
  ),
};

function createFullCourse(): Course {
  const obstacles = Array.from({ length: COURSE_LIMITS.obstacleCount }, (_, index) => ({
    kind: SMALL_KINDS[index % SMALL_KINDS.length],
    x: 2 + (index % COLUMN_COUNT) * 2.9,
    y: 2 + Math.floor(index / COLUMN_COUNT) * 4,
  }));
  const course = createNumberedCourse(obstacles, {
    id: createFixtureId(903),
    title: 'Full ring',
    width: 60,
    length: 40,
  });
  const [numberSet] = course.numberSets;
  const numberSets = Array.from({ length: COURSE_LIMITS.numberSetCount }, (_, index) => ({
    ...numberSet,
    setNo: index + 1,
    entries: numberSet.entries.slice(0, COURSE_LIMITS.entriesPerSet),
  }));
  return { ...course, numberSets, rules: COURSE.rules };
}

/** The extremes that every course screen is captured with, by state name. */
export const EXTREME_COURSES = {
  'long-text': LONG_TEXT_COURSE,
  empty: EMPTY_COURSE,
  full: createFullCourse(),
};
