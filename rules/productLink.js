const ID = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}(?=$|[/?#])/;

/** Where on the server a shared product is. The phones' projects claim these paths for the app. */
export const productPath = id => `/p/${id}`;

/** For a browser that keeps https links to itself, as those inside other apps do. */
export const productAppLink = id => `potli:/${productPath(id)}`;

/** The product that a link of either kind leads to, or undefined. */
export function linkedProductId(link, serverUrl) {
  const start = [serverUrl + productPath(''), productAppLink('')].find(each =>
    link.startsWith(each),
  );
  return start && ID.exec(link.slice(start.length))?.[0];
}
