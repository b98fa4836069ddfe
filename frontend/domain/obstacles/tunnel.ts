/** Metres along the centre line. */
export const TUNNEL_LENGTH_RANGE = { min: 3, max: 6 } as const;
export const TUNNEL_LENGTH_STEP = 0.5;

/** Degrees of total bend that the editor offers, left positive. 180 is a U shape. */
export const TUNNEL_CURVE_RANGE = { min: -180, max: 180 } as const;
