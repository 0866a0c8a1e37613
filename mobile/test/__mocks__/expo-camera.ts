import { requestPermission } from '../support/device';

export const Camera = { requestCameraPermissionsAsync: () => requestPermission('camera') };
export const CameraView = 'CameraView';
