import { Camera, CameraView, type BarcodeScanningResult, type BarcodeSettings } from 'expo-camera';
import { StyleSheet } from 'react-native';
import type { CameraViewProps } from '@/services/camera';
import type { PermissionGate } from '@/services/permission';

// An EAN-13 with a leading zero is reported as UPC-A.
const SETTINGS: BarcodeSettings = { barcodeTypes: ['ean13', 'upc_a', 'code39', 'datamatrix'] };

/** On Android only `raw` keeps GS1's separators, and it is the string "null" when missing. */
function payloadOf({ raw, data }: BarcodeScanningResult): string {
  return raw && raw !== 'null' ? raw : data;
}

export const cameraPermission: PermissionGate = {
  read: () => Camera.getCameraPermissionsAsync(),
  ask: () => Camera.requestCameraPermissionsAsync(),
};

export function DeviceCameraView({ isTorchOn, onScan, onFailure }: CameraViewProps) {
  return (
    <CameraView
      barcodeScannerSettings={SETTINGS}
      enableTorch={isTorchOn}
      onBarcodeScanned={(result) => onScan(payloadOf(result))}
      onMountError={onFailure}
      style={StyleSheet.absoluteFill}
    />
  );
}
