import jsQR from 'jsqr';
import { useState } from 'react';
import { View } from 'react-native';
import { createFakeQrScanner } from '../../test/fakes/qrScanner';
import { getOptions } from '../options';
import { drawImageOnCanvas } from './canvas';

const MAX_IMAGE_SIZE_PX = 2600;

async function decodeQrCode(file) {
  const canvas = await drawImageOnCanvas(file, MAX_IMAGE_SIZE_PX);
  const { width, height } = canvas;
  const code = jsQR(canvas.getContext('2d').getImageData(0, 0, width, height).data, width, height);
  if (!code) throw new Error(`No QR code found in ${file.name}`);
  return code.data;
}

/** Decodes a chosen image in place of camera frames. */
export function createBrowserQrScanner() {
  const { ScannerView: ScanListener, scan } = createFakeQrScanner();

  function ScannerView({ onScan, style }) {
    const [errorMessage, setErrorMessage] = useState(null);

    async function handleFileChange({ target }) {
      try {
        scan(await decodeQrCode(target.files[0]));
      } catch (error) {
        setErrorMessage(error.message);
      }
    }

    return (
      <View style={style}>
        <ScanListener onScan={onScan} />
        <label className="scanner">
          {errorMessage ?? 'Choose a picture of a QR code'}
          <input type="file" accept="image/*" onChange={handleFileChange} />
        </label>
      </View>
    );
  }

  return {
    requestPermission: async () => (getOptions().arePermissionsDenied ? 'denied' : 'granted'),
    ScannerView,
    scan,
  };
}
