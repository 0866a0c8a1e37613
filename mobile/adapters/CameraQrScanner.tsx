import { Camera, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { QrScannerProps } from '../src/ports/platformViews';

export function CameraQrScanner({ onScan, onUnavailable }: QrScannerProps) {
  const [isGranted, setIsGranted] = useState(false);
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    Camera.requestCameraPermissionsAsync().then(
      ({ granted }) => (granted ? setIsGranted(true) : reportUnavailable()),
      () => reportUnavailable(),
    );
  }, []);

  if (!isGranted) return null;
  return (
    <CameraView
      style={StyleSheet.absoluteFill}
      facing="back"
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
      onMountError={onUnavailable}
    />
  );
}
