import { useState } from 'react';

/** `await ask(subject)` holds `prompt` as `{subject, answer}` until whatever shows it calls `answer`. */
export function usePrompt() {
  const [prompt, setPrompt] = useState(null);
  const ask = subject =>
    new Promise(resolve => {
      function answer(result) {
        setPrompt(null);
        resolve(result);
      }
      setPrompt({ subject, answer });
    });
  return [prompt, ask];
}
