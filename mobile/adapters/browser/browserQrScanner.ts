import { prepareZXingModule } from 'barcode-detector';
import { Asset } from 'expo-asset';
import decoderAsset from 'zxing-wasm/reader/zxing_reader.wasm';
import { CameraQrScanner } from '../CameraQrScanner';

// By default, expo-camera downloads its QR decoder from a CDN.
prepareZXingModule({ overrides: { locateFile: () => Asset.fromModule(decoderAsset).uri } });

export default CameraQrScanner;
