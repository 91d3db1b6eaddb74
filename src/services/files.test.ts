import { File, Paths } from 'expo-file-system';

import { nativeFiles } from './files';

// jest-expo backs expo-file-system with an in-memory file system.
const URL = 'https://api.example.com/media/key';

it('copies a file into a directory that does not exist yet', async () => {
  const source = new File(Paths.cache, 'photo.jpg');
  source.write('content');

  await nativeFiles.copyFile(source.uri, 'copies/user/key.jpg');

  expect(await new File(await nativeFiles.findUri('copies/user/key.jpg')).text()).toBe('content');
});

it('leaves only the destination after a download', async () => {
  await nativeFiles.downloadFile(URL, 'complete/key.m4a', { headers: {} });

  expect(await nativeFiles.listFileNames('complete')).toEqual(['key.m4a']);
});

it('leaves nothing at the destination after an interrupted download', async () => {
  jest.spyOn(File, 'downloadFileAsync').mockImplementationOnce(async (_url, destination) => {
    destination.write('partial content');
    throw new Error('connection lost');
  });

  await expect(nativeFiles.downloadFile(URL, 'partial/key.m4a', { headers: {} })).rejects.toThrow();

  expect(await nativeFiles.findUri('partial/key.m4a')).toBeNull();
});

it('deletes a directory with its files', async () => {
  await nativeFiles.downloadFile(URL, 'users/one/downloads/key.m4a', { headers: {} });

  await nativeFiles.deleteDirectory('users/one');

  expect(await nativeFiles.findUri('users/one/downloads/key.m4a')).toBeNull();
});
