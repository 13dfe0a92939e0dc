// A test sets `window.phoneBook` to `{answer, contacts}`. The answer `never` stands for a request that hangs.
const KEY = 'contactsPermission';
const GIVEN =
  'Aarti Abhay Anjali Bhavna Chirag Deepa Farhan Imran Jaya Manoj Priya Suresh Tara'.split(
    ' ',
  );
const FAMILY = 'Deshmukh Menon Bora Rathi Vora Thomas Qadri'.split(' ');
const QUESTION = 'Allow Potli to read your contacts? These are made up.';
const SAMPLE_SIZE = 30;

function sampleContact(_, index) {
  const phone = String(9_812_345_114 - index * 13_579_207);
  return {
    displayName: `${GIVEN[index % GIVEN.length]} ${FAMILY[index % FAMILY.length]}`,
    phoneNumbers: [{ label: 'mobile', number: `+91 ${phone}` }],
  };
}

const SILENCE = new Promise(() => {});

const standing = () =>
  window.phoneBook?.answer ?? localStorage.getItem(KEY) ?? 'undefined';

// As on iOS 18, where the library answers only a plain yes or no.
const checkPermission = async () =>
  ['undefined', 'limited'].includes(standing()) ? SILENCE : standing();

async function requestPermission() {
  const answer = standing();
  if (answer !== 'undefined') {
    return answer === 'never' ? SILENCE : answer;
  }
  // eslint-disable-next-line no-alert -- It stands for the system's own prompt.
  if (!window.confirm(QUESTION)) {
    return 'denied';
  }
  localStorage.setItem(KEY, 'authorized');
  return 'authorized';
}

export default {
  checkPermission,
  requestPermission,
  getAllWithoutPhotos: async () =>
    window.phoneBook?.contacts ??
    Array.from({ length: SAMPLE_SIZE }, sampleContact),
};
