import { Asset } from 'expo-asset';
import { lazy } from 'react';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';

export const BrowserQrScanner = lazy(async () => {
  // expo-camera imports it lazily too. A static import in the scanner's chunk would move it to the launch code.
  const { prepareZXingModule } = await import('barcode-detector');
  // By default, expo-camera downloads its QR decoder from a CDN.
  prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderAsset).uri } });
  return { default: (await import('../CameraQrScanner')).CameraQrScanner };
});
