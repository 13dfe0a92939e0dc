import { mergeContacts } from '@potli/rules/contacts.js';
import { useQuery } from '@tanstack/react-query';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';
import {
  askToReadContacts,
  mayReadContacts,
  readContacts,
} from '../device/contacts';

// On iOS 18 the request may never return, whatever the user answered.
const ANSWER_WITHIN_MS = 5000;

// The screen opens as it was last time, in place of flashing its form for no contacts.
let lastAnswer;

/** Asks for the phone's contacts. `isAllowed` is undefined until there is an answer; `query.data` is `[{name, phone}]`. */
export function useContacts() {
  const [isAllowed, setAllowed] = useState(lastAnswer);
  useEffect(() => {
    lastAnswer = isAllowed;
  }, [isAllowed]);

  useEffect(() => {
    const settle = answer => answer.then(setAllowed, () => setAllowed(false));
    const timer = setTimeout(() => settle(mayReadContacts()), ANSWER_WITHIN_MS);
    settle(askToReadContacts()).then(() => clearTimeout(timer));
    const returnFromSettings = AppState.addEventListener(
      'change',
      state => state === 'active' && settle(mayReadContacts()),
    );
    return () => {
      clearTimeout(timer);
      returnFromSettings.remove();
    };
  }, []);

  const query = useQuery({
    queryKey: ['contacts'],
    queryFn: async () => mergeContacts(await readContacts()),
    enabled: isAllowed === true,
    networkMode: 'always',
    structuralSharing: false,
  });
  return { isAllowed, query };
}
