/** Fitted by `npm run fit:drive-times`; see docs/drive-times.md. */
export const FITTED_PARAMETERS = {
  /** Without the graph, minutes = directFactor × km ^ directExponent. */
  directFactor: 2.73,
  directExponent: 0.735,
  expresswayKmh: 94.3,
  roadKmh: 81.5,
  /** Straight-line speed between a trip's end and the graph. */
  accessKmh: 53.8,
};

export type DriveTimeParameters = typeof FITTED_PARAMETERS;

/** Assumed, not fitted: the reference trips include no ferry. */
export const FERRY_KMH = 35;
export const PORT_MINUTES = 20;
