import { Linking, NativeModules, Platform } from 'react-native';
import { readQrCodesFromGallery } from '../../app/src/device/gallery';
import { unlockPhone } from '../../app/src/device/phoneLock';
import { saveFile, shareFile } from '../../app/src/device/share';
import { installedUpiApps, openUpiApp } from '../../app/src/device/upiApps';
import { answerUpiCaller } from '../../app/src/device/upiCaller';
import { useAlerts } from '../../app/src/utils/alerts';

const { FileSaver, ImagePicker, QrReader, RNShare, UpiApps, UpiCaller } =
  NativeModules;
const lock = NativeModules.ReactNativeBiometrics;
const QUERY = '?pa=shop@tamra&tr=A%2F1&am=10.00';
const LINK = `upi://pay${QUERY}`;

const toast = () => useAlerts.getState().toast?.message;
const failure = code => Object.assign(new Error(code), { code });

describe('other UPI apps', () => {
  const [canOpen, open] = Platform.select({
    ios: [Linking.canOpenURL, Linking.openURL],
    android: [UpiApps?.canOpen, UpiApps?.open],
  });

  test('only those that are installed are listed', async () => {
    canOpen.mockImplementation(async app => /phonepe|bhim|npci/.test(app));
    expect(await installedUpiApps()).toEqual(['phonepe', 'bhim']);
  });

  test('a link goes to the chosen app alone, and one that has gone is no crash', async () => {
    open.mockResolvedValueOnce(null).mockRejectedValueOnce(failure('gone'));
    expect(await openUpiApp('gpay', LINK)).toBe(true);
    expect(open.mock.lastCall).toEqual(
      Platform.select({
        ios: [`tez://upi/pay${QUERY}`],
        android: ['com.google.android.apps.nbu.paisa.user', LINK],
      }),
    );
    expect(await openUpiApp('paytm', LINK)).toBe(false);
  });
});

test('an Android app that opened Potli is answered with its own reference', () => {
  answerUpiCaller(LINK, { status: 'SUCCESS', txnId: 'P1', responseCode: '00' });
  expect(UpiCaller?.setResponse.mock.lastCall).toEqual(
    Platform.select({
      android: [LINK, 'txnId=P1&txnRef=A%2F1&Status=SUCCESS&responseCode=00'],
    }),
  );
});

test('a picture from the gallery gives its codes, nothing, or a reason', async () => {
  QrReader.read.mockResolvedValueOnce([LINK]);
  expect(await readQrCodesFromGallery()).toEqual([LINK]);
  expect(QrReader.read).toHaveBeenCalledWith('file:///cache/picked.jpg');

  const picking = reply => {
    ImagePicker.launchImageLibrary.mockImplementationOnce((_, answer) =>
      answer(reply),
    );
    return readQrCodesFromGallery();
  };
  expect(await picking({ didCancel: true })).toBeNull();
  await expect(picking({ errorCode: 'others' })).rejects.toMatchObject({
    code: 'pictureUnreadable',
  });
});

describe('the phone’s lock', () => {
  const unlock = () => unlockPhone({ title: 'Unlock Pay' });

  test('takes the passcode too, and two callers share one prompt', async () => {
    expect(await Promise.all([unlock(), unlock()])).toEqual([
      'unlocked',
      'unlocked',
    ]);
    expect(lock.authenticateWithOptions.mock.calls).toEqual([
      [{ title: 'Unlock Pay', subtitle: '', allowDeviceCredentials: true }],
    ]);
  });

  test('stays shut on any failure, and is told from having no lock', async () => {
    lock.authenticateWithOptions.mockRejectedValueOnce(failure('USER_CANCEL'));
    expect(await unlock()).toBe('refused');
    lock.isSensorAvailable.mockRejectedValueOnce(failure('SYSTEM_ERROR'));
    expect(await unlock()).toBe('refused');
    lock.isSensorAvailable.mockResolvedValueOnce({ isDeviceSecure: false });
    expect(await unlock()).toBe('noLock');
  });
});

describe('a file', () => {
  const invoice = { name: 'INV/26-27/12.pdf', base64: 'JVBERg==' };
  const saver = FileSaver?.save ?? RNShare.open;

  test('is shared under a name that ends, once, in its type', async () => {
    await shareFile({ name: 'potli-receipt.png', base64: 'iVBORw==' });
    expect(RNShare.open.mock.lastCall[0]).toMatchObject(
      Platform.select({
        ios: { filenames: ['potli-receipt.png'] },
        android: { filename: 'potli-receipt', type: 'image/png' },
      }),
    );
  });

  test('is saved with no slash in its name', async () => {
    await saveFile(invoice);
    expect(saver.mock.lastCall).toMatchObject(
      Platform.select({
        ios: [{ filenames: ['INV-26-27-12'], saveToFiles: true }],
        android: ['INV-26-27-12.pdf', 'application/pdf', 'JVBERg=='],
      }),
    );
    expect(toast()).toBe('Saved.');
  });

  test('that the user chose not to save is no failure, unlike a full phone', async () => {
    saver.mockImplementationOnce(async () =>
      Platform.OS === 'ios' ? Promise.reject(failure('CANCELLED')) : false,
    );
    await saveFile(invoice);
    expect(toast()).toBeUndefined();
    saver.mockRejectedValueOnce(failure('notSaved'));
    await saveFile(invoice);
    expect(toast()).toMatch('couldn’t be saved');
  });
});
