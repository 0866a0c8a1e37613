import * as Location from 'expo-location';
import type { Locator } from '../src/ports/deviceFeatures';

/** expo-location has no timeout of its own, and indoors a position may never arrive. */
const POSITION_TIMEOUT_MS = 20_000;

/** Resolves to null after the timeout, or if the system's location services are off. */
function getPosition(): Promise<Location.LocationObject | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), POSITION_TIMEOUT_MS);
    void Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced })
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

export const expoLocator: Locator = {
  async getCoordinates() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return null;
    const position = await getPosition();
    return position && { lat: position.coords.latitude, lng: position.coords.longitude };
  },
};
