import { NativeModules, Platform } from 'react-native';
import Share from 'react-native-share';
import { i18n } from '../i18n';
import { showToast } from '../utils/alerts';

const TYPES = {
  csv: 'text/csv',
  json: 'application/json',
  pdf: 'application/pdf',
  png: 'image/png',
  zip: 'application/zip',
};

function partsOf({ name, base64 }) {
  // An invoice's number has slashes, which the phone would take for folders.
  const [fullName, stem, extension] = name
    .replace(/[\\/:]/g, '-')
    .match(/^(.+)\.(\w+)$/);
  const type = TYPES[extension];
  return { fullName, stem, type, url: `data:${type};base64,${base64}` };
}

const openSheet = options =>
  Share.open({ failOnCancel: false, useInternalStorage: true, ...options });

/** Opens the system's share sheet with a `message`. */
export const share = content =>
  openSheet(content).catch(() => showToast(i18n.t('common:shareFailed')));

/** A file is `{name, base64}`, and its name ends in one of the extensions above. */
export function shareFile(file, message) {
  const { fullName, stem, type, url } = partsOf(file);
  // The library adds the extension on Android alone, and iOS knows a file's type by nothing else.
  const filename = Platform.OS === 'android' ? stem : fullName;
  return share({ url, type, filename, message });
}

const askWhereToSave = Platform.select({
  ios(file) {
    // When it saves, the library does add the extension, and takes backing out for an error.
    const { stem, url } = partsOf(file);
    return openSheet({ url, filename: stem, saveToFiles: true }).then(
      ({ success }) => success,
      error => error.code !== 'CANCELLED' && Promise.reject(error),
    );
  },
  default(file) {
    const { fullName, type } = partsOf(file);
    return NativeModules.FileSaver.save(fullName, type, file.base64);
  },
});

/** Has the user choose a folder for the file, and tells them how it went. */
export const saveFile = file =>
  askWhereToSave(file).then(
    isSaved => isSaved && showToast(i18n.t('common:fileSaved')),
    () => showToast(i18n.t('common:fileNotSaved')),
  );
