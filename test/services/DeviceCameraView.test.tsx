import { render, screen } from '@testing-library/react-native';
import { CameraView } from 'expo-camera';
import { createRef } from 'react';

import { DeviceCameraView } from '../../src/services/DeviceCameraView';

jest.mock('expo-camera', () => ({
  CameraView: class extends jest.requireActual('react').Component {
    takePictureAsync = jest.fn();
    render = () => null;
  },
}));

function renderCamera() {
  const props = { ref: createRef(), onReady: jest.fn(), onError: jest.fn() };
  render(<DeviceCameraView {...props} />);
  return { ...props, camera: screen.UNSAFE_getByType(CameraView) };
}

it('returns the URI of the picture', async () => {
  const { ref, camera } = renderCamera();
  camera.instance.takePictureAsync.mockResolvedValue({ uri: 'file:///cache/a.jpg' });
  expect(await ref.current.takePhoto()).toBe('file:///cache/a.jpg');
});

it('rejects when the camera returns no picture', async () => {
  await expect(renderCamera().ref.current.takePhoto()).rejects.toThrow('no picture');
});

it.each([
  ['onCameraReady', 'onReady'],
  ['onMountError', 'onError'],
])('forwards %s to %s', (eventName, propName) => {
  const rendered = renderCamera();
  rendered.camera.props[eventName]();
  expect(rendered[propName]).toHaveBeenCalledTimes(1);
});
