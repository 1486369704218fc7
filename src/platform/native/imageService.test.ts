import { ImageManipulator, type ImageManipulatorContext } from 'expo-image-manipulator';
import { captureRef } from 'react-native-view-shot';

import { imageService } from './imageService';

jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg' },
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const OPTIONS = { maxLongEdge: 2048, quality: 0.8 };

function stubSourceImage(sourceSize: { width: number; height: number }): void {
  let size = sourceSize;
  const context = {
    resize(newSize: typeof sourceSize): object {
      size = newSize;
      return context;
    },
    renderAsync: async () => ({
      ...size,
      saveAsync: async ({ format }: { format: string }) => ({
        uri: `file:///a.${format}`,
        ...size,
      }),
      release: () => {},
    }),
    release: () => {},
  };
  jest
    .mocked(ImageManipulator.manipulate)
    .mockReturnValue(context as unknown as ImageManipulatorContext);
}

test('a portrait photo is reduced by its height', async () => {
  stubSourceImage({ width: 3024, height: 4032 });

  expect(await imageService.convertToJpeg('file:///a.heic', OPTIONS)).toEqual({
    uri: 'file:///a.jpeg',
    width: 1536,
    height: 2048,
  });
});

test('a small image is not enlarged', async () => {
  stubSourceImage({ width: 640, height: 480 });

  expect(await imageService.convertToJpeg('file:///a.png', OPTIONS)).toMatchObject({
    width: 640,
    height: 480,
  });
});

test.each([
  ['iOS', '/tmp/capture.jpg'],
  ['Android', 'file:///tmp/capture.jpg'],
])('captureView returns a file URI on %s', async (_platform, location) => {
  jest.mocked(captureRef).mockResolvedValue(location);

  expect(await imageService.captureView({ current: null }, { quality: 1 })).toBe(
    'file:///tmp/capture.jpg',
  );
});
