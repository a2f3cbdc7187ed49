import { useEffect } from 'react';
import { createEmitter } from './emitter';

export function createFakeQrScanner() {
  const scans = createEmitter();
  let permissionStatus = 'granted';

  function ScannerView({ onScan }) {
    useEffect(() => scans.subscribe(onScan), [onScan]);
    return null;
  }

  return {
    requestPermission: async () => permissionStatus,
    ScannerView,

    scan: scans.emit,
    setPermissionStatus(status) {
      permissionStatus = status;
    },
  };
}
