import * as Location from 'expo-location';
import type { Locator } from '../src/ports/deviceFeatures';

export const expoLocator: Locator = {
  async getCoordinates() {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return null;
    // It rejects when the system's location services are off.
    const position = await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }).catch(
      () => null,
    );
    return position && { lat: position.coords.latitude, lng: position.coords.longitude };
  },
};
