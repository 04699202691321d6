import { getDocumentAsync } from 'expo-document-picker';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { createFiles } from '../../src/services/files';
import { addCachedFile, readAllFiles, resetFileSystem } from './mockFileSystem';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-file-system', () => require('./mockFileSystem'));
jest.mock('expo-localization', () => ({ getLocales: jest.fn() }));
jest.mock('expo-print', () => ({ printToFileAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const BACKUP = { fileName: 'backup.json', content: '{}', mimeType: 'application/json' };
const CSV = { fileName: 'sessions.csv', content: 'title\nTir été', mimeType: 'text/csv' };
const REPORT = { fileName: 'report.pdf', html: '<h1>March</h1>' };

let files;

beforeEach(() => {
  resetFileSystem();
  shareAsync.mockReset();
  files = createFiles();
});

describe('shareTextFile', () => {
  test('shares a cached file with the given name, content and MIME type', async () => {
    await files.shareTextFile(CSV);

    const expectedUri = 'file:///cache/Exports/sessions.csv';
    expect(shareAsync).toHaveBeenCalledWith(expectedUri, { mimeType: 'text/csv' });
    expect(readAllFiles()).toEqual({ [expectedUri]: 'title\nTir été' });
  });

  test('replaces an earlier export with the same name', async () => {
    await files.shareTextFile(BACKUP);
    await files.shareTextFile({ ...BACKUP, content: '[]' });

    expect(readAllFiles()).toEqual({ 'file:///cache/Exports/backup.json': '[]' });
  });

  test('deletes an earlier export with another name', async () => {
    await files.shareTextFile(CSV);
    await files.shareTextFile(BACKUP);

    expect(readAllFiles()).toEqual({ 'file:///cache/Exports/backup.json': '{}' });
  });

  test('opens one share sheet for concurrent calls', async () => {
    await Promise.all([files.shareTextFile(BACKUP), files.shareTextFile(BACKUP)]);

    expect(shareAsync).toHaveBeenCalledTimes(1);
  });

  test('shares again after a failed share', async () => {
    shareAsync.mockRejectedValueOnce(new Error('No activity'));
    await expect(files.shareTextFile(BACKUP)).rejects.toThrow('No activity');

    await files.shareTextFile(BACKUP);

    expect(shareAsync).toHaveBeenCalledTimes(2);
  });
});

describe('sharePdf', () => {
  beforeEach(() => {
    getLocales.mockReturnValue([{ regionCode: 'US' }]);
    printToFileAsync.mockImplementation(async () => ({
      uri: addCachedFile('Print', 'a1b2.pdf', '%PDF'),
    }));
  });

  test('shares the printed file under the given name', async () => {
    await files.sharePdf(REPORT);

    const expectedUri = 'file:///cache/Exports/report.pdf';
    expect(shareAsync).toHaveBeenCalledWith(expectedUri, { mimeType: 'application/pdf' });
    expect(readAllFiles()).toEqual({ [expectedUri]: '%PDF' });
  });

  test.each([
    ['US', 612, 792],
    ['FR', 595, 842],
    [null, 595, 842],
  ])('prints for region %s at %i × %i points with margins', async (regionCode, width, height) => {
    getLocales.mockReturnValue([{ regionCode }]);

    await files.sharePdf(REPORT);

    expect(printToFileAsync).toHaveBeenLastCalledWith({
      html: '<h1>March</h1>',
      width,
      height,
      margins: { top: 36, right: 36, bottom: 36, left: 36 },
      textZoom: 100,
    });
  });
});

describe('pickFile', () => {
  beforeEach(() => {
    getDocumentAsync.mockImplementation(async () => ({
      canceled: false,
      assets: [{ name: 'backup.json', uri: addCachedFile('DocumentPicker', 'c3d4.json', '"été"') }],
    }));
  });

  test('accepts every file type', async () => {
    await files.pickFile();

    expect(getDocumentAsync).toHaveBeenLastCalledWith({ type: '*/*', copyToCacheDirectory: true });
  });

  test('resolves to null on cancel', async () => {
    getDocumentAsync.mockResolvedValue({ canceled: true, assets: null });

    expect(await files.pickFile()).toBeNull();
  });

  test('reports the name and byte size when the provider omits the size', async () => {
    expect(await files.pickFile()).toMatchObject({ name: 'backup.json', size: 7 });
  });

  test('reads the text of the picked file', async () => {
    const pickedFile = await files.pickFile();

    expect(await pickedFile.readText()).toBe('"été"');
  });

  test("deletes the picker's copy", async () => {
    const pickedFile = await files.pickFile();

    await pickedFile.deleteCopy();

    expect(readAllFiles()).toEqual({});
  });
});

describe('deleteCachedFiles', () => {
  test('deletes exports, printed files and picker copies only', async () => {
    await files.shareTextFile(BACKUP);
    addCachedFile('Print', 'a1b2.pdf', '%PDF');
    addCachedFile('DocumentPicker', 'c3d4.json', '{}');
    addCachedFile('Fonts', 'body.ttf', 'font');

    await files.deleteCachedFiles();

    expect(readAllFiles()).toEqual({ 'file:///cache/Fonts/body.ttf': 'font' });
  });

  test('resolves when nothing is cached', async () => {
    await expect(files.deleteCachedFiles()).resolves.toBeUndefined();
  });
});
