/** Shows `value` by a table of `[label, tone]` from utils/words.js. */
export function Pill({ words, value }) {
  const [label, tone = 'neutral'] = words[value] ?? [value];
  return <span className={`pill ${tone}`}>{label}</span>;
}
