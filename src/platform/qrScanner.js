import { Camera, CameraView } from 'expo-camera';

const SCANNER_SETTINGS = { barcodeTypes: ['qr'] };

/** Calls `onScan` on most frames that show a code, not once per code. */
function ScannerView({ onScan, style }) {
  return (
    <CameraView
      style={style}
      facing="back"
      barcodeScannerSettings={SCANNER_SETTINGS}
      // On Android `data` is a display value and `raw` is the content. iOS has only `data`.
      onBarcodeScanned={({ raw, data }) => onScan(raw ?? data)}
    />
  );
}

export function createQrScanner() {
  return {
    async requestPermission() {
      const { granted } = await Camera.requestCameraPermissionsAsync();
      return granted ? 'granted' : 'denied';
    },
    ScannerView,
  };
}
