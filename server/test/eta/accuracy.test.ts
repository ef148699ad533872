import { existsSync } from 'node:fs';

import { describe, expect, it } from 'vitest';

import { calculateErrors, readReferenceTrips } from '../../bench/driveTimes/referenceTrips.js';
import { loadDriveTimeEstimator } from '../../src/eta/driveTimeEstimator.js';
import { calculatePercentile } from '../../bench/percentile.js';

// The reference trips have their own licences and are kept outside the repository.
const REFERENCE_URL = new URL('../../../../shared/data/drive-times/reference.csv', import.meta.url);

const estimate = await loadDriveTimeEstimator();

function calculateHeldOutErrors(minDistanceKm: number): number[] {
  const { heldOutTrips } = readReferenceTrips(REFERENCE_URL);
  const trips = heldOutTrips.filter(({ distanceKm }) => distanceKm > minDistanceKm);
  return calculateErrors(estimate, trips);
}

describe.skipIf(!existsSync(REFERENCE_URL))('drive times on held-out reference trips', () => {
  it('has a median error of at most 6%', () => {
    expect(calculatePercentile(calculateHeldOutErrors(0), 50)).toBeLessThanOrEqual(0.06);
  });

  it('has a 90th percentile error of at most 20%', () => {
    expect(calculatePercentile(calculateHeldOutErrors(0), 90)).toBeLessThanOrEqual(0.2);
  });

  it('has a 90th percentile error of at most 10% beyond 100 km', () => {
    expect(calculatePercentile(calculateHeldOutErrors(100), 90)).toBeLessThanOrEqual(0.1);
  });
});
