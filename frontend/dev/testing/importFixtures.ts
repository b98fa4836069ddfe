import { ImportRefusedError } from '@/domain/import/ImportRefusedError';
import { parseCourseImport } from '@/domain/import/parseCourseImport';
import type { ImportRefusal } from '@/domain/import/types';

type Fields = Record<string, unknown>;

/** Two jumps and a straight tunnel, numbered out of key order. The second jump is reversed. */
export const SMARTER_AGILITY_SETTINGS = {
  course_type: 'A_J',
  obstacles: {
    jb: { 1: { x: 100, y: 60, angle: 30 }, 2: { x: 240, y: 100, angle: -170 } },
    t4s: {
      3: {
        cps: [
          [400, 200],
          [400, 240],
          [400, 280],
        ],
      },
    },
  },
  numbers: {
    n1: {
      10: { text: 3, oid: 3, ocp: 'cp1' },
      11: { text: 1, oid: 1, ocp: 'cp1' },
      12: { text: 2, oid: 2, ocp: 'cp2' },
    },
  },
  lines: [],
};

/** A ring that is 30 m across and 20 m down. */
export const SMARTER_AGILITY_FIELDS = {
  title: 'Friday league',
  origin: 'LT',
  units: 'M',
  length: 30,
  width: 20,
  grade: 'A2',
  designer: 'Søren Müller',
  location: 'Hill Farm',
  date: '2027-03-05',
};

export function createSmarterAgilityText(fields: Fields = {}, settings: Fields = {}): string {
  const json = JSON.stringify({
    ...SMARTER_AGILITY_FIELDS,
    settings: JSON.stringify({ ...SMARTER_AGILITY_SETTINGS, ...settings }),
    ...fields,
  });
  const bytes = new TextEncoder().encode(json);
  const base64 = btoa(Array.from(bytes, (byte) => String.fromCharCode(byte)).join(''));
  return `+++++++SAD${base64}SAD+++++++`;
}

/** Returns null if `text` imports. Any error other than a refusal is rethrown. */
export function getImportRefusal(text: string): ImportRefusal | null {
  try {
    parseCourseImport(text);
    return null;
  } catch (error) {
    if (error instanceof ImportRefusedError) return error.refusal;
    throw error;
  }
}
