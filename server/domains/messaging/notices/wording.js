/** A value may be given in each language, as `{en, hi}`. */
const valuesIn = (language, params = {}) =>
  Object.fromEntries(
    Object.entries(params).map(([name, value]) => [
      name,
      value?.[language] ?? value?.en ?? value,
    ]),
  );

/** Gives a function that puts a stored notice into words: `{title, text}`. */
export function wordsIn(ctx, language) {
  const t = ctx.wordingIn(language);
  return ({ code, params }) => {
    const values = valuesIn(language, params);
    return {
      title: t(`notices.${code}.title`, values),
      text: t(`notices.${code}.text`, values),
    };
  };
}
