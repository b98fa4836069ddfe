import type { ObstacleKind } from '@/domain/course/types';

type PassageSpec = {
  /** The dog crosses a bar or ring at the centre instead of running the obstacle's length. */
  isCrossed: boolean;
  /** Degrees by which the dog's heading may differ from the obstacle's axis. */
  maxLean: number;
  /** Metres that the dog runs straight before the entry and after the exit. */
  leadLength: number;
};

const DEFAULT_SPEC: PassageSpec = { isCrossed: false, maxLean: 0, leadLength: 0 };
const CONTACT_SPEC: PassageSpec = { ...DEFAULT_SPEC, leadLength: 0.9 };
const TUNNEL_SPEC: PassageSpec = { ...DEFAULT_SPEC, leadLength: 0.3 };

const PASSAGE_SPECS: Partial<Record<ObstacleKind, PassageSpec>> = {
  jump: { isCrossed: true, maxLean: 35, leadLength: 0.2 },
  oxer: { isCrossed: true, maxLean: 15, leadLength: 0.6 },
  wall: { isCrossed: true, maxLean: 25, leadLength: 0.3 },
  tyre: { isCrossed: true, maxLean: 0, leadLength: 1 },
  hoop: { isCrossed: true, maxLean: 25, leadLength: 0.25 },
  longJump: { ...DEFAULT_SPEC, leadLength: 0.8 },
  weaves: { ...DEFAULT_SPEC, leadLength: 0.5 },
  aFrame: CONTACT_SPEC,
  dogWalk: CONTACT_SPEC,
  seesaw: CONTACT_SPEC,
  tunnel: TUNNEL_SPEC,
  collapsedTunnel: TUNNEL_SPEC,
  hooperTunnel: TUNNEL_SPEC,
};

export function getPassageSpec(kind: ObstacleKind): PassageSpec {
  return PASSAGE_SPECS[kind] ?? DEFAULT_SPEC;
}
