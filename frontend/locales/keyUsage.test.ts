import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';

import { flattenTranslation } from '@/dev/testing/flattenTranslation';

import en from './en';

const SOURCE_DIRECTORIES = ['app', 'components', 'features'];

/** Matches a string or template literal that starts with a section name. Group 2 is its content. */
const KEY_LITERAL_PATTERN = new RegExp(`(['"\`])((?:${Object.keys(en).join('|')})\\..+?)\\1`, 'g');

function readSourceFiles(directoryName: string): string[] {
  const directory = join(__dirname, '..', directoryName);
  return readdirSync(directory, { recursive: true, encoding: 'utf8' })
    .filter((path) => /(?<!\.test)\.tsx?$/.test(path))
    .map((path) => readFileSync(join(directory, path), 'utf8'));
}

/** Each `${…}` in `literal` matches any text within one segment of a key. */
function createKeyPattern(literal: string): RegExp {
  const fixedParts = literal.split(/\$\{[^}]*\}/).map((part) => part.replace(/\W/g, '\\$&'));
  return new RegExp(`^${fixedParts.join('\\w+')}(_one|_other)?$`);
}

test('every English key is used by a source file', () => {
  const source = SOURCE_DIRECTORIES.flatMap(readSourceFiles).join('\n');
  const keyPatterns = [...source.matchAll(KEY_LITERAL_PATTERN)].map((match) =>
    createKeyPattern(match[2]),
  );

  const unusedKeys = Object.keys(flattenTranslation(en)).filter(
    (key) => !keyPatterns.some((pattern) => pattern.test(key)),
  );

  expect(unusedKeys).toEqual([]);
});
