import { pickArtwork, pickPhoto } from '../photos';

// A file here is a description of a picture. As on Android, the picker hands it over unchanged.
const HEIC = { mimeType: 'image/heic', width: 8160, height: 6144, gps: '41.85, -87.61' };
const mockDevice = { files: {} as Record<string, Partial<typeof HEIC>>, cameraAllowed: true };

jest.mock('expo-image-picker', () => {
  const launch = async () => ({ assets: mockDevice.files.picked && [{ uri: 'picked', ...mockDevice.files.picked }] });
  return {
    CameraType: { back: 'back' },
    launchImageLibraryAsync: launch,
    launchCameraAsync: launch,
    requestCameraPermissionsAsync: async () => ({ granted: mockDevice.cameraAllowed }),
  };
});
jest.mock('expo-image', () => ({
  Image: {
    async loadAsync({ uri }, { maxWidth, maxHeight }) {
      const { width, height } = mockDevice.files[uri];
      if (!width) throw new Error('Failed to load an image');
      const scale = Math.min(1, maxWidth / width, maxHeight / height);
      return { width: Math.round(width * scale), height: Math.round(height * scale), release: jest.fn() };
    },
  },
}));
jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate({ width, height }) {
      async function saveAsync({ format }) {
        mockDevice.files.saved = { mimeType: `image/${format}`, width, height };
        return { uri: 'saved' };
      }
      return { release: jest.fn(), renderAsync: async () => ({ release: jest.fn(), saveAsync }) };
    },
  },
}));
jest.mock('../readAsset', () => ({
  openAsset: async ({ uri }) => ({ size: 1, arrayBuffer: async () => mockDevice.files[uri] }),
}));

beforeEach(() => void Object.assign(mockDevice, { files: { picked: HEIC }, cameraAllowed: true }));

test.each(['camera', 'library'] as const)('a 50 MP HEIC from the %s becomes a small JPEG', async (source) => {
  expect((await pickPhoto(source))?.bytes).toEqual({ mimeType: 'image/jpeg', width: 1600, height: 1205 });
});

test('a photographed floor plan becomes a JPEG, and a logo stays as it is', async () => {
  expect((await pickArtwork())?.bytes).toEqual({ mimeType: 'image/jpeg', width: 3000, height: 2259 });
  mockDevice.files.picked = { mimeType: 'image/png', width: 500, height: 200 };
  expect(await pickArtwork()).toMatchObject({ mimeType: 'image/png', bytes: mockDevice.files.picked });
});

test('a refused camera and an unreadable file say what to do, and cancelling says nothing', async () => {
  Object.assign(mockDevice, { cameraAllowed: false, files: { picked: {} } });
  await expect(pickPhoto('camera')).rejects.toMatchObject({ message: expect.stringContaining('Allow the camera') });
  await expect(pickPhoto('library')).rejects.toMatchObject({ message: expect.stringContaining('JPEG') });
  mockDevice.files = {};
  expect(await pickPhoto('library')).toBeNull();
});
