import { mdiCheckCircle } from '@mdi/js';
import { create } from 'zustand';
import { Icon } from './Icon.jsx';

const SHOWN_MS = 5000;
const useToast = create(() => ({ text: null }));
let timer;

export function announce(text) {
  clearTimeout(timer);
  useToast.setState({ text });
  timer = setTimeout(() => useToast.setState({ text: null }), SHOWN_MS);
}

export function Toast() {
  const { text } = useToast();
  return (
    <div role="status">
      {text && (
        <p className="toast">
          <Icon path={mdiCheckCircle} /> {text}
        </p>
      )}
    </div>
  );
}
