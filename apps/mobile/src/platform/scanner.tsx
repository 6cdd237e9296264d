import { Camera, CameraView } from 'expo-camera';
import type { Scanner } from './scanner.types';
import { withoutAutoLock } from './auto-lock';

export const scanner: Scanner | null = {
  askPermission: async () => (await withoutAutoLock(Camera.requestCameraPermissionsAsync)).granted,
  Viewfinder: ({ onScan }) => (
    <CameraView
      style={{ flex: 1 }}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  ),
};
