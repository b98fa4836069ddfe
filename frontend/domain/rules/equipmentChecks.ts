import type { ObstacleKind } from '@/domain/course/types';
import type { Passage } from '@/domain/path/types';

import { createFinding, type CheckContext } from './checkContext';
import { CONTACT_KINDS } from './ruleSets';
import type { Finding } from './types';

function filterByKinds(passages: Passage[], kinds: ObstacleKind[]): Passage[] {
  return passages.filter(({ obstacle }) => kinds.includes(obstacle.kind));
}

export function checkObstacleCount({ ruleSet, passages }: CheckContext): Finding[] {
  if (!ruleSet.obstacleCount) return [];
  const { min, max } = ruleSet.obstacleCount;
  const count = passages.length;
  if (count < min) return [createFinding('tooFewObstacles', [], { count, limit: min })];
  if (count > max)
    return [createFinding('tooManyObstacles', passages.slice(max), { count, limit: max })];
  return [];
}

export function checkPassageCounts({ ruleSet, passages }: CheckContext): Finding[] {
  return (ruleSet.passageCounts ?? []).flatMap(({ code, kinds, min = 0, max = Infinity }) => {
    const matchingPassages = filterByKinds(passages, kinds);
    const count = matchingPassages.length;
    if (count >= min && count <= max) return [];
    return [createFinding(code, matchingPassages, { count, limit: count < min ? min : max })];
  });
}

export function checkContactKinds({ ruleSet, passages }: CheckContext): Finding[] {
  const limit = ruleSet.minContactKindCount ?? 0;
  const contactPassages = filterByKinds(passages, CONTACT_KINDS);
  const count = new Set(contactPassages.map(({ obstacle }) => obstacle.kind)).size;
  return count < limit
    ? [createFinding('tooFewContactKinds', contactPassages, { count, limit })]
    : [];
}

export function checkHoopShare({ ruleSet, passages }: CheckContext): Finding[] {
  const limit = Math.ceil(passages.length * (ruleSet.minHoopShare ?? 0));
  const hoopPassages = filterByKinds(passages, ['hoop']);
  const count = hoopPassages.length;
  return count < limit ? [createFinding('tooFewHoops', hoopPassages, { count, limit })] : [];
}

export function checkEndObstacles({ ruleSet, passages }: CheckContext): Finding[] {
  if (!ruleSet.endObstacles) return [];
  const { kinds, firstCode, lastCode } = ruleSet.endObstacles;
  return [
    { code: firstCode, passage: passages[0] },
    { code: lastCode, passage: passages[passages.length - 1] },
  ]
    .filter(({ passage }) => !kinds.includes(passage.obstacle.kind))
    .map(({ code, passage }) => createFinding(code, [passage], { kind: passage.obstacle.kind }));
}
