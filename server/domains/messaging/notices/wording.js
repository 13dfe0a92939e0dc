/** Gives a function that puts a stored notice into words: `{title, text}`. */
export function wordsIn(ctx, language) {
  const t = ctx.wordingIn(language);
  return ({ code, params }) => ({
    title: t(`notices.${code}.title`, params),
    text: t(`notices.${code}.text`, params),
  });
}
