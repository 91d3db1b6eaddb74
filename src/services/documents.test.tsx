import { fireEventAsync, render, screen } from '@testing-library/react-native';
import { Directory } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { NativeHtmlView, NativePdfView } from './documentViews';
import { nativePrint } from './print';
import { nativeSharing } from './sharing';

jest.mock('expo-file-system', () => ({
  Directory: { pickDirectoryAsync: jest.fn() },
  File: jest.fn((uri) => ({ uri, contentUri: `content:${uri}`, bytes: async () => [1, 2, 3] })),
}));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///a' })) }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const FILE = { uri: 'file:///report.pdf', name: 'report.pdf', mimeType: 'application/pdf' };

function mockPickedDirectory(existingNames: string[] = []) {
  const writtenFiles = {};
  jest.mocked(Directory.pickDirectoryAsync).mockResolvedValue({
    list: () => existingNames.map((name) => ({ name })),
    createFile: (name) => ({ write: (bytes) => (writtenFiles[name] = bytes) }),
  });
  return writtenFiles;
}

function mockPickerError(code: string) {
  const error = Object.assign(new Error(code), { code });
  jest.mocked(Directory.pickDirectoryAsync).mockRejectedValue(error);
}

describe('nativePrint', () => {
  it('prints at the paper size and ignores the system font size', async () => {
    const job = { html: '<p>Hello</p>', width: 595, height: 842 };
    await nativePrint.printToPdf(job);
    expect(printToFileAsync).toHaveBeenCalledWith({ ...job, textZoom: 100 });
  });
});

describe('nativeSharing', () => {
  it('shares a file with its MIME type', async () => {
    await nativeSharing.shareFile(FILE);
    expect(shareAsync).toHaveBeenCalledWith(FILE.uri, { mimeType: 'application/pdf' });
  });

  it('saves the bytes of a file to the picked directory', async () => {
    const writtenFiles = mockPickedDirectory();
    expect(await nativeSharing.saveFile(FILE)).toBe('saved');
    expect(writtenFiles).toEqual({ 'report.pdf': [1, 2, 3] });
  });

  it('numbers the copy when the name is in use', async () => {
    const writtenFiles = mockPickedDirectory(['report.pdf', 'report (2).pdf']);
    await nativeSharing.saveFile(FILE);
    expect(Object.keys(writtenFiles)).toEqual(['report (3).pdf']);
  });

  it.each(['ERR_PICKER_CANCELLED', 'ERR_FILE_PICKING_CANCELLED'])(
    'returns cancelled for %s',
    async (code) => {
      mockPickerError(code);
      expect(await nativeSharing.saveFile(FILE)).toBe('cancelled');
    },
  );

  it('rejects on any other picker error', async () => {
    mockPickerError('ERR_MISSING_VIEW_CONTROLLER');
    await expect(nativeSharing.saveFile(FILE)).rejects.toThrow('ERR_MISSING_VIEW_CONTROLLER');
  });
});

describe('document views', () => {
  it('shows HTML with scripts disabled', () => {
    render(<NativeHtmlView label="Preview" html="<p>Hello</p>" />);
    expect(screen.getByLabelText('Preview').props).toMatchObject({
      source: { html: '<p>Hello</p>' },
      javaScriptEnabled: false,
    });
  });

  it('shows a PDF in the web view on iOS', () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    render(<NativePdfView label="Preview" uri={FILE.uri} />);
    expect(screen.getByLabelText('Preview')).toHaveProp('source', { uri: FILE.uri });
  });

  it('opens a PDF in another app, with read permission, on Android', async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    render(<NativePdfView label="Preview" uri={FILE.uri} />);
    await fireEventAsync.press(screen.getByRole('button', { name: 'Open PDF' }));
    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: `content:${FILE.uri}`,
      type: 'application/pdf',
      flags: 1,
    });
  });
});
