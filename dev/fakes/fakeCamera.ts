import { useEffect, useEffectEvent, useImperativeHandle } from 'react';

import type { CameraPreviewProps, CameraService } from '@/services/mediaServices';

import { createEmitter } from './emitter';
import type { ImageSource } from './imageSource';
import type { InMemoryFileStore } from './inMemoryFileStore';

export interface FakeCamera extends CameraService {
  permission: 'granted' | 'denied';
  /** While set, `takePhoto` rejects with this error. */
  photoError: Error | null;
  /** Shows a barcode to each mounted preview. Returns false when none is mounted. */
  emitBarcode(code: string): boolean;
  /** Makes each mounted preview report `error`. */
  emitError(error: Error): void;
}

/** Its preview draws nothing. */
export function createFakeCamera(files: InMemoryFileStore, images: ImageSource): FakeCamera {
  const barcodes = createEmitter<string>();
  const errors = createEmitter<Error>();

  async function takePhoto(): Promise<string> {
    if (camera.photoError !== null) throw camera.photoError;
    return files.createTemporaryFile('image/jpeg', await images.createPhoto());
  }

  function CameraPreview({ ref, onReady, onBarcode, onError }: CameraPreviewProps) {
    const reportReady = useEffectEvent(() => void onReady?.());
    useImperativeHandle(ref, () => ({ takePhoto }), []);
    useEffect(() => reportReady(), []);
    useEffect(() => onBarcode && barcodes.subscribe(onBarcode), [onBarcode]);
    useEffect(() => onError && errors.subscribe(onError), [onError]);
    return null;
  }

  const camera: FakeCamera = {
    permission: 'granted',
    photoError: null,
    emitBarcode: barcodes.emit,
    emitError: errors.emit,
    requestPermission: async () => camera.permission,
    Preview: CameraPreview,
  };
  return camera;
}
