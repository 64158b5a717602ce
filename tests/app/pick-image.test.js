import { Directory, Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchImageLibraryAsync } from 'expo-image-picker';
import { pickImage } from '../../api/device/pick-image';

jest.mock('expo-image-picker', () => ({ launchImageLibraryAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ImageManipulator: { manipulate: jest.fn() },
  SaveFormat: { JPEG: 'jpeg', PNG: 'png' },
}));

// Both libraries write their result to a cache folder of their own.
function leaveCopy(folderName) {
  const folder = new Directory(Paths.cache, folderName);
  folder.create({ idempotent: true });
  return folder.createFile('copy', null).uri;
}

test.each([
  ['image/jpeg', 'image/jpeg'],
  ['image/heic', 'image/jpeg'],
  ['image/png', 'image/png'],
  ['image/webp', 'image/png'],
  [undefined, 'image/png'],
])('a picture of type %s is kept as %s, and no copy stays in the cache', async (mimeType, keptType) => {
  const saveAsync = async () => ({ uri: leaveCopy('ImageManipulator'), base64: 'AAAA' });
  ImageManipulator.manipulate.mockReturnValue({ resize: () => ({ renderAsync: async () => ({ saveAsync }) }) });
  launchImageLibraryAsync.mockResolvedValue({
    assets: [{ uri: leaveCopy('ImagePicker'), width: 4, height: 3, mimeType }],
  });

  expect(await pickImage()).toBe(`data:${keptType};base64,AAAA`);
  expect(Paths.cache.list()).toEqual([]);
});
