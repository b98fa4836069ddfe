/** Returns the nearest multiple of `step` if `value` is within `tolerance` of it, otherwise null. */
export function findSnapValue(value: number, step: number, tolerance: number): number | null {
  const nearestMultiple = Math.round(value / step) * step + 0;
  return Math.abs(value - nearestMultiple) <= tolerance ? nearestMultiple : null;
}

type SnapTarget = number | boolean | null;

/** Returns a function that plays a haptic when a drag reaches a new target. Null or false is none. */
export function createSnapReporter(playHaptic: () => void): (target: SnapTarget) => void {
  let previousTarget: SnapTarget | undefined;
  return (target) => {
    const isFirstReport = previousTarget === undefined;
    if (!isFirstReport && target !== previousTarget && target !== null && target !== false)
      playHaptic();
    previousTarget = target;
  };
}
