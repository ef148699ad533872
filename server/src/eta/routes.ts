import { Router } from 'express';
import type { Schemas } from '../api.js';
import { getQuery } from '../http/parameters.js';
import type { DriveTimeEstimator } from './driveTimeEstimator.js';

export function createEtaRoutes(estimateDriveTime: DriveTimeEstimator): Router {
  return Router().get('/eta', (request, response) => {
    const { fromLat, fromLon, toLat, toLon } = getQuery<'getEta'>(request);
    const eta: Schemas['Eta'] = {
      driveMinutes: estimateDriveTime({ lat: fromLat, lon: fromLon }, { lat: toLat, lon: toLon }),
    };
    // The URL holds the user's approximate position, so no shared cache may store it.
    response.set('Cache-Control', 'private, no-cache').json(eta);
  });
}
