import type { ComponentType } from 'react';
import { Image, Pressable, StyleSheet } from 'react-native';

import type { CameraPreviewProps } from '@/services/mediaServices';

import { SAMPLE_ITEM_CODE } from '../demo/items';
import type { FakeCamera } from '../fakes/fakeCamera';
import { SAMPLE_PHOTO } from './canvasImages';

/** Shows the sample photo. A click on it scans the barcode of a demo item. */
export function createCameraPreview(camera: FakeCamera): ComponentType<CameraPreviewProps> {
  return function CameraPreview(props) {
    return (
      <Pressable style={props.style} onPress={() => camera.emitBarcode(SAMPLE_ITEM_CODE)}>
        <Image source={SAMPLE_PHOTO} style={styles.photo} />
        <camera.Preview {...props} />
      </Pressable>
    );
  };
}

const styles = StyleSheet.create({
  photo: { position: 'absolute', width: '100%', height: '100%' },
});
