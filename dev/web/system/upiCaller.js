import { openLink } from './linking.js';

let waiting = null;

/** The user goes back to the calling app, which hears what has been set so far, or null. */
export function switchToCaller() {
  waiting?.hear(waiting.response);
  waiting = null;
}

/** Opens a `upi://pay` link as an Android app that wants its result does, and gives that result. */
export function openLinkForResult(link) {
  switchToCaller();
  return new Promise(hear => {
    waiting = { link, hear, response: null };
    openLink(link);
  });
}

export const UpiCaller = {
  setResponse(link, response) {
    if (waiting?.link === link) {
      waiting.response = response;
    }
  },
  goBack(link) {
    if (waiting?.link === link) {
      switchToCaller();
    }
  },
};
