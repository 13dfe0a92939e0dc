/** The sentences that say what went wrong in a run. `onFinding` hears each as it is added. */
export function collectFindings(onFinding) {
  const sentences = [];
  function add(sentence) {
    sentences.push(sentence);
    onFinding?.(sentence);
  }
  return {
    sentences,
    add,
    /** Gives the result of `work`. Its failure is a finding, so that the run goes on to its audit. */
    async attempt(name, work) {
      try {
        return await work();
      } catch (error) {
        add(`${name} failed: ${error.message}`);
      }
    },
  };
}
