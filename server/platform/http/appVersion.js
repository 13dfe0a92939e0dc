import { makeValidator, url } from 'envalid';
import { ApiError } from '../errors.js';

const version = makeValidator(text => {
  if (!/^\d+\.\d+\.\d+$/.test(text)) {
    throw new Error('must be a version such as 1.4.0');
  }
  return text;
});

export const appVersionSettings = {
  OLDEST_APP_VERSION: version({ default: undefined }),
  PLAY_STORE_URL: url({ default: undefined }),
  APP_STORE_URL: url({ default: undefined }),
};

const isBefore = (one, other) =>
  one.localeCompare(other, 'en', { numeric: true }) < 0;

/** The app sends a header such as `Potli-App: android/1.4.0`. A caller that sends none is not the app. */
export const refuseOldApps =
  ({ OLDEST_APP_VERSION, PLAY_STORE_URL, APP_STORE_URL }) =>
  async ({ headers }) => {
    const [, platform, given] =
      headers['potli-app']?.match(/^(\w+)\/(\d+\.\d+\.\d+)/) ?? [];
    if (given && isBefore(given, OLDEST_APP_VERSION)) {
      throw new ApiError(
        426,
        'updateNeeded',
        'This version of Potli is too old. Update it to go on.',
        { storeUrl: platform === 'ios' ? APP_STORE_URL : PLAY_STORE_URL },
      );
    }
  };
