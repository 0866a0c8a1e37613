import { device, requestPermission } from '../support/device';

export const Accuracy = { Balanced: 3 };
export const requestForegroundPermissionsAsync = () => requestPermission('location');

export async function getCurrentPositionAsync() {
  if (!device.coordinates) throw new Error('Location services are disabled');
  return { coords: device.coordinates };
}
