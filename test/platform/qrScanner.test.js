import { render } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { createQrScanner } from '../../src/platform/qrScanner';

jest.mock('expo-camera', () => ({
  Camera: { requestCameraPermissionsAsync: jest.fn() },
  CameraView: jest.fn(() => null),
}));

const { ScannerView, requestPermission } = createQrScanner();

function renderScanner(onScan) {
  render(<ScannerView onScan={onScan} />);
  return CameraView.mock.lastCall[0];
}

test('scans QR codes only', () => {
  expect(renderScanner(jest.fn()).barcodeScannerSettings).toEqual({ barcodeTypes: ['qr'] });
});

test.each([[{ raw: 'content', data: 'display value' }], [{ data: 'content' }]])(
  'reports the content of the scan %j',
  (scan) => {
    const onScan = jest.fn();
    renderScanner(onScan).onBarcodeScanned(scan);
    expect(onScan).toHaveBeenCalledWith('content');
  },
);

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('maps granted: %s to %s', async (granted, expectedStatus) => {
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted });
  expect(await requestPermission()).toBe(expectedStatus);
});
