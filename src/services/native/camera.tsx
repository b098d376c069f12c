import { Camera, CameraView, type BarcodeSettings } from 'expo-camera';
import { useImperativeHandle, useRef } from 'react';

import type { CameraPreviewProps, CameraService } from '../mediaServices';

const PHOTO_QUALITY = 0.9;

const BARCODE_SETTINGS: BarcodeSettings = {
  barcodeTypes: ['qr', 'datamatrix', 'code128', 'code39', 'code93', 'ean13', 'ean8', 'upc_a'],
};

function CameraPreview({ ref, style, isTorchOn, onReady, onError, onBarcode }: CameraPreviewProps) {
  const cameraRef = useRef<CameraView>(null);

  useImperativeHandle(ref, () => ({
    async takePhoto() {
      const photo = await cameraRef.current?.takePictureAsync({ quality: PHOTO_QUALITY });
      if (photo === undefined) throw new Error('takePhoto requires a mounted camera preview');
      return photo.uri;
    },
  }));

  return (
    <CameraView
      ref={cameraRef}
      style={style}
      facing="back"
      enableTorch={isTorchOn}
      barcodeScannerSettings={BARCODE_SETTINGS}
      onBarcodeScanned={onBarcode && (({ data }) => onBarcode(data))}
      onCameraReady={onReady}
      onMountError={({ message }) => onError?.(new Error(message))}
    />
  );
}

export const camera: CameraService = {
  Preview: CameraPreview,

  async requestPermission() {
    const { granted } = await Camera.requestCameraPermissionsAsync();
    return granted ? 'granted' : 'denied';
  },
};
