/** A `beforeLoad` that gives the browser's contacts their permission `answer`, and `saved` as `[name, ...numbers]` rows. */
export const phoneBook = (answer, saved) => page =>
  page.addInitScript(
    book => {
      globalThis.phoneBook = book;
    },
    {
      answer,
      contacts: saved?.map(([displayName, ...numbers]) => ({
        displayName,
        phoneNumbers: numbers.map(number => ({ number })),
      })),
    },
  );
