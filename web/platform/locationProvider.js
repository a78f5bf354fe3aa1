import { DomainError } from '@estatecrew/domain/core/errors.js';

export const locationProvider = {
  watchPosition({ onFix, onError }) {
    const watchId = navigator.geolocation.watchPosition(
      ({ coords, timestamp }) =>
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          timestamp,
          isMocked: false,
        }),
      error =>
        onError?.(
          new DomainError(
            error.code === error.PERMISSION_DENIED
              ? 'location_denied'
              : 'location_unavailable',
            `watchPosition failed with code ${error.code}: ${error.message}`,
          ),
        ),
      { enableHighAccuracy: true, maximumAge: 0 },
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
