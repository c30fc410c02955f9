// What Swift and Kotlin do on a phone, where jest-expo has no working mock of its own.
import { randomUUID as mockUuid } from 'node:crypto';

import { memoryConnection as mockConnection } from '@/db/__tests__/memoryConnection';

/** A photo here is a file that holds its own size. */
function mockPhoto(folder, size = { width: 3000, height: 4000 }) {
  const { File, Paths } = jest.requireActual('expo-file-system');
  const file = new File(Paths.cache, folder, `${mockUuid()}.jpg`);
  file.create({ intermediates: true });
  file.write(JSON.stringify(size));
  return { uri: file.uri, ...size };
}

jest.mock('react-native-keyboard-controller', () =>
  jest.requireActual('react-native-keyboard-controller/jest'),
);

jest.mock('expo-file-system/legacy', () => ({
  async readDirectoryAsync(uri) {
    const { Directory } = jest.requireActual('expo-file-system');
    return new Directory(uri).list().map(({ name }) => name);
  },
}));

jest.mock('expo-crypto', () => ({ randomUUID: () => mockUuid() }));

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));

jest.mock('expo-network', () => ({
  getNetworkStateAsync: async () => ({ isConnected: true, isInternetReachable: false }),
  addNetworkStateListener: () => ({ remove() {} }),
}));

jest.mock('expo-sqlite', () => ({
  async openDatabaseAsync() {
    const { script, run, rows, close } = await mockConnection();
    return { execAsync: script, runAsync: run, getAllAsync: rows, closeAsync: close };
  },
}));

jest.mock('expo-image-picker', () => ({
  ...jest.requireActual('expo-image-picker'),
  getMediaLibraryPermissionsAsync: jest.fn(async () => ({ status: 'undetermined' })),
  getPendingResultAsync: async () => null,
  launchImageLibraryAsync: async () => ({ canceled: false, assets: [mockPhoto('ImagePicker')] }),
}));

jest.mock('expo-camera', () => ({
  useCameraPermissions: () => [null, async () => ({ granted: true })],
  CameraView: class extends jest.requireActual('react').Component {
    componentDidMount = () => this.props.onCameraReady();
    takePictureAsync = async () => mockPhoto('Camera');
    render = () => null;
  },
}));

jest.mock('expo-image-manipulator', () => ({
  SaveFormat: { JPEG: 'jpeg' },
  ImageManipulator: {
    manipulate(uri) {
      const { File } = jest.requireActual('expo-file-system');
      let size = JSON.parse(new File(uri).textSync());
      const saveAsync = async () => mockPhoto('ImageManipulator', size);
      return {
        resize({ width, height }) {
          const scale = width ? width / size.width : height / size.height;
          size = { width: Math.round(size.width * scale), height: Math.round(size.height * scale) };
        },
        renderAsync: async () => ({ ...size, saveAsync, release() {} }),
        release() {},
      };
    },
  },
}));
