import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, Paths } from 'expo-file-system';
import { getLocales } from 'expo-localization';
import { printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';

// Subdirectories of the cache. expo-print and expo-document-picker choose the last two names.
const EXPORT_DIRECTORY = 'Exports';
const PRINT_DIRECTORY = 'Print';
const PICKER_DIRECTORY = 'DocumentPicker';

// Page dimensions are in points.
const A4_PAGE = { width: 595, height: 842 };
const LETTER_PAGE = { width: 612, height: 792 };
const LETTER_REGION_CODES = ['US', 'CA', 'MX'];
// Only iOS reads this option. Android takes its margins from the document's CSS `@page` rule.
const IOS_PAGE_MARGINS = { top: 36, right: 36, bottom: 36, left: 36 };

function deleteIfExists(fileOrDirectory) {
  if (fileOrDirectory.exists) {
    fileOrDirectory.delete();
  }
}

/** Deletes earlier exports and returns a reference to a file that does not exist yet. */
function prepareExportFile(fileName) {
  const directory = new Directory(Paths.cache, EXPORT_DIRECTORY);
  deleteIfExists(directory);
  directory.create();
  return new File(directory, fileName);
}

// Neither export deletes its file afterwards: on Android the receiving app may still be reading it.
async function shareTextFile({ fileName, content, mimeType }) {
  const file = prepareExportFile(fileName);
  file.create();
  file.write(content);
  await shareAsync(file.uri, { mimeType });
}

async function sharePdf({ fileName, html }) {
  const page = LETTER_REGION_CODES.includes(getLocales()[0].regionCode) ? LETTER_PAGE : A4_PAGE;
  const { uri } = await printToFileAsync({
    html,
    ...page,
    margins: IOS_PAGE_MARGINS,
    textZoom: 100,
  });
  const file = prepareExportFile(fileName);
  await new File(uri).move(file);
  await shareAsync(file.uri, { mimeType: 'application/pdf' });
}

async function pickFile() {
  // Android providers report inconsistent MIME types, so the caller validates the content.
  const result = await getDocumentAsync({ type: '*/*', copyToCacheDirectory: true });
  if (result.canceled) {
    return null;
  }

  const [{ name, uri }] = result.assets;
  const copy = new File(uri);
  return {
    name,
    // The picker's own `size` is absent when an Android provider does not report one.
    size: copy.size,
    readText: () => copy.text(),
    deleteCopy: async () => deleteIfExists(copy),
  };
}

async function deleteCachedFiles() {
  for (const directoryName of [EXPORT_DIRECTORY, PRINT_DIRECTORY, PICKER_DIRECTORY]) {
    deleteIfExists(new Directory(Paths.cache, directoryName));
  }
}

export function createFiles() {
  let pendingShare = null;

  // A call made during another share joins that share: Android rejects concurrent calls, and a
  // second export would delete the file that the open share sheet refers to.
  function runExclusively(share) {
    pendingShare ??= share().finally(() => {
      pendingShare = null;
    });
    return pendingShare;
  }

  return {
    shareTextFile: (options) => runExclusively(() => shareTextFile(options)),
    sharePdf: (options) => runExclusively(() => sharePdf(options)),
    pickFile,
    deleteCachedFiles,
  };
}
