import { makeValidator } from 'envalid';
import { productPath } from '../../../../rules/productLink.js';

const APP_ID = 'com.potli.app';

const teamId = makeValidator(text => {
  if (!/^[A-Z0-9]{10}$/.test(text)) {
    throw new Error('must be ten capitals or digits');
  }
  return text;
});

const fingerprints = makeValidator(text => {
  const each = text.split(',').map(one => one.trim().toUpperCase());
  if (!each.every(one => /^[0-9A-F]{2}(:[0-9A-F]{2}){31}$/.test(one))) {
    throw new Error(
      'must be SHA-256 fingerprints in the form 14:6D:E9:…, with commas between them',
    );
  }
  return each;
});

export const settings = {
  APPLE_TEAM_ID: teamId({ default: undefined }),
  ANDROID_CERT_SHA256: fingerprints({ default: undefined }),
};

export const relyingPartyId = ({ PUBLIC_URL }) => new URL(PUBLIC_URL).hostname;

function androidOrigin(fingerprint) {
  const hash = Buffer.from(fingerprint.replaceAll(':', ''), 'hex');
  return `android:apk-key-hash:${hash.toString('base64url')}`;
}

/** Who may ask for a passkey: a browser gives its page's origin, iOS our domain, and Android the app's certificate. */
export function trustedCallers({ PUBLIC_URL, ANDROID_CERT_SHA256 = [] }) {
  const { origin, hostname } = new URL(PUBLIC_URL);
  return {
    expectedRPID: hostname,
    expectedOrigin: [
      origin,
      `https://${hostname}`,
      ...ANDROID_CERT_SHA256.map(androidOrigin),
    ],
  };
}

const appleAssociation = apps => ({
  webcredentials: { apps },
  applinks: {
    details: [{ appIDs: apps, components: [{ '/': productPath('*') }] }],
  },
});

/** The files under /.well-known/ by which a phone checks that the app is this domain's. */
export const associationFiles = ({ APPLE_TEAM_ID, ANDROID_CERT_SHA256 }) => ({
  'apple-app-site-association': appleAssociation(
    APPLE_TEAM_ID ? [`${APPLE_TEAM_ID}.${APP_ID}`] : [],
  ),
  'assetlinks.json': ANDROID_CERT_SHA256
    ? [
        {
          relation: [
            'delegate_permission/common.handle_all_urls',
            'delegate_permission/common.get_login_creds',
          ],
          target: {
            namespace: 'android_app',
            package_name: APP_ID,
            sha256_cert_fingerprints: ANDROID_CERT_SHA256,
          },
        },
      ]
    : [],
});
