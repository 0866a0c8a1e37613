import { Camera, CameraView } from 'expo-camera';
import { useEffect, useEffectEvent, useState } from 'react';
import { StyleSheet } from 'react-native';
import type { QrScannerProps } from '../src/ports/platformViews';

function requestCameraPermission(): Promise<boolean> {
  return Camera.requestCameraPermissionsAsync().then(
    ({ granted }) => granted,
    () => false,
  );
}

export function CameraQrScanner({ onScan, onUnavailable }: QrScannerProps) {
  const [isGranted, setIsGranted] = useState(false);
  const reportUnavailable = useEffectEvent(onUnavailable);

  useEffect(() => {
    // A browser's permission prompt can be answered after the user has left the scanner.
    let isMounted = true;
    void requestCameraPermission().then((isAllowed) => {
      if (isAllowed) setIsGranted(true);
      else if (isMounted) reportUnavailable();
    });
    return () => {
      isMounted = false;
    };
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
