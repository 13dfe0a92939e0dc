import { useQuery } from '@tanstack/react-query';
import { useRef } from 'react';
import mark from '../../../app/src/assets/mark.svg';
import { formatPhone } from '../../../app/src/utils/phone';
import { controlsUrl } from '../urls.js';
import { ThisPhone } from './ThisPhone.js';

const SMS_POLL_MS = 1000;

function useControlsList(path, refetchInterval) {
  const { data } = useQuery({
    queryKey: [path],
    queryFn: async () => (await fetch(controlsUrl + path)).json(),
    refetchInterval,
  });
  return data?.items ?? [];
}

function SignInCode() {
  const sms = useControlsList('/sms', SMS_POLL_MS).find(({ text }) =>
    /^\d{6} /.test(text),
  );
  return (
    <section aria-live="polite">
      <h2>Your sign-in code</h2>
      {sms ? (
        <p>
          <output>{sms.text.slice(0, 6)}</output>
          Sent by SMS to {formatPhone(sms.phone)}
        </p>
      ) : (
        <p>Enter any mobile number in the app. Its code shows here.</p>
      )}
    </section>
  );
}

function Hints() {
  return (
    <section>
      <h2>Details to try</h2>
      <dl>
        {useControlsList('/hints').map(({ label, value }) => (
          <div key={label}>
            <dt>{label}</dt>
            <dd>{value}</dd>
          </div>
        ))}
      </dl>
    </section>
  );
}

/** The app in a phone's frame, with what it takes to try it. */
export function Desk() {
  const frame = useRef(null);
  return (
    <div className="desk">
      <iframe
        ref={frame}
        title="Potli"
        src={location.href}
        allow="camera; autoplay; fullscreen"
      />
      <aside>
        <header>
          <img src={mark} alt="" />
          <div>
            <h1>Potli</h1>
            The phone app, on stand-ins. No real money moves.
          </div>
        </header>
        <SignInCode />
        <Hints />
        <ThisPhone frame={frame} />
        <nav>
          <a href={controlsUrl} target="controls">
            Inboxes and controls
          </a>
          <a href="/console/" target="console">
            Staff console
          </a>
          <a href="/docs" target="api">
            API
          </a>
        </nav>
      </aside>
    </div>
  );
}
