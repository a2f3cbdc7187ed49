import { screen } from '@testing-library/react-native';
import QRCode from 'react-native-qrcode-svg';
import { press, runAndFlush } from './renderApp';

export function getShownQrText() {
  return screen.UNSAFE_getByType(QRCode).props.value;
}

/** Opens the Import screen's scanner and reports `text` to it. */
export async function scanQrText(platform, text) {
  await press('Scan a QR code');
  await runAndFlush(() => platform.qrScanner.scan(text));
}
