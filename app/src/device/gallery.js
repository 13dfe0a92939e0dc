import { NativeModules } from 'react-native';
import { launchImageLibrary } from 'react-native-image-picker';

// A camera's full picture is slow to search, and can use up a small phone's memory.
const LONGEST_SIDE = 2560;

function unreadable() {
  throw Object.assign(new Error('The picture could not be opened.'), {
    code: 'pictureUnreadable',
  });
}

/**
 * Has the user pick a picture, which needs no permission. Gives the text of each QR code in it, so
 * an empty list for none, or null if they picked nothing.
 */
export async function readQrCodesFromGallery() {
  const { didCancel, assets } = await launchImageLibrary({
    mediaType: 'photo',
    maxWidth: LONGEST_SIDE,
    maxHeight: LONGEST_SIDE,
  });
  if (didCancel) {
    return null;
  }
  const uri = assets?.[0]?.uri ?? unreadable();
  return NativeModules.QrReader.read(uri).catch(unreadable);
}
