import { CameraView, useCameraPermissions } from 'expo-camera';
import { useEffect, useEffectEvent } from 'react';
import { StyleSheet } from 'react-native';

const SCANNER_SETTINGS = { barcodeTypes: ['pdf417'] };

/** Fills its parent with the camera, asks for permission, and reports the text of each PDF417 barcode. */
export function BarcodeScanner({ isTorchOn, onScan, onPermissionDenied, style }) {
  const [permission, requestPermission] = useCameraPermissions();
  const reportDenial = useEffectEvent(() => onPermissionDenied());

  useEffect(() => {
    requestPermission().then(({ granted }) => {
      if (!granted) reportDenial();
    });
  }, [requestPermission]);

  if (!permission?.granted) return null;
  return (
    <CameraView
      style={[StyleSheet.absoluteFill, style]}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={SCANNER_SETTINGS}
      onBarcodeScanned={({ data }) => onScan(data)}
    />
  );
}
