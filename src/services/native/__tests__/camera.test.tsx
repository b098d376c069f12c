import { fireEvent, render, screen } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { createRef } from 'react';

import { camera } from '../camera';

jest.mock('expo-camera', () => {
  const { Component, createElement } = jest.requireActual('react');
  class CameraView extends Component {
    async takePictureAsync() {
      return { uri: 'file:///photo.jpg' };
    }
    render() {
      return createElement('CameraView', this.props);
    }
  }
  return { CameraView, Camera: { requestCameraPermissionsAsync: jest.fn() } };
});

test.each([
  [true, 'granted'],
  [false, 'denied'],
])('maps granted %s to %s', async (granted, expectedPermission) => {
  jest.mocked(Camera.requestCameraPermissionsAsync).mockResolvedValue({ granted });

  expect(await camera.requestPermission()).toBe(expectedPermission);
});

test('returns the URI of the photo', async () => {
  const ref = createRef();
  render(<camera.Preview ref={ref} />);

  expect(await ref.current.takePhoto()).toBe('file:///photo.jpg');
});

test('rejects takePhoto after the preview is unmounted', async () => {
  const ref = createRef();
  render(<camera.Preview ref={ref} />);
  const handle = ref.current;

  screen.unmount();

  await expect(handle.takePhoto()).rejects.toThrow('mounted camera preview');
});

test('reports a scanned barcode', () => {
  const onBarcode = jest.fn();
  render(<camera.Preview onBarcode={onBarcode} />);

  fireEvent(screen.root, 'barcodeScanned', { type: 'qr', data: 'LX-100' });

  expect(onBarcode).toHaveBeenCalledWith('LX-100');
});

test('leaves barcode scanning off without onBarcode', () => {
  render(<camera.Preview />);

  expect(screen.root.props.onBarcodeScanned).toBeUndefined();
});

test('reports a mount error', () => {
  const onError = jest.fn();
  render(<camera.Preview onError={onError} />);

  fireEvent(screen.root, 'mountError', { message: 'Camera in use' });

  expect(onError).toHaveBeenCalledWith(new Error('Camera in use'));
});
