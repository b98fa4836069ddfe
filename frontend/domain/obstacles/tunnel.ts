/** Metres along the centre line. */
export const TUNNEL_LENGTH_RANGE = { min: 3, max: 6 } as const;

/** Degrees of total bend that the editor offers, left positive. 180 is a U shape. */
export const TUNNEL_CURVE_RANGE = { min: -180, max: 180 } as const;
