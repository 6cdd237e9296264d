import { Camera, CameraView } from 'expo-camera';
import type { Scanner } from './scanner.types';
import { asErrand } from './errand';

export const scanner: Scanner | null = {
  askPermission: async () => (await asErrand(Camera.requestCameraPermissionsAsync)).granted,
  Viewfinder: ({ onScan }) => (
    <CameraView
      style={{ flex: 1 }}
      barcodeScannerSettings={{ barcodeTypes: ['qr'] }}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  ),
};
