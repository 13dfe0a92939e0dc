import './SignIn.css';
import { parseEmail } from '@potli/rules';
import { api } from '../../api/client.js';
import { useSession } from '../../api/session.js';
import { Brand } from '../../components/Brand.jsx';
import { Field, Form, Submit } from '../../components/Form.jsx';
import { Notice } from '../../components/States.jsx';
import { required } from '../../utils/parsers.js';
import { signWithPasskey } from '../../utils/passkeys.js';

const PARSERS = {
  email: parseEmail,
  password: required('Enter your password.'),
};

async function finishWithPasskey(typed, refusal) {
  if (refusal.code !== 'passkeyNeeded') {
    throw refusal;
  }
  const credential = await signWithPasskey(refusal.options);
  return api.post('/sign-in', { ...typed, credential });
}

async function signIn(typed) {
  const { token, staff } = await api
    .post('/sign-in', typed)
    .catch(refusal => finishWithPasskey(typed, refusal));
  useSession.setState({ token, staff });
}

export const SignIn = ({ returning }) => (
  <main className="sign-in">
    <div className="sheet stack">
      <Brand />
      <h1>Sign in</h1>
      {returning && (
        <Notice>
          Your sign-in has ended. Sign in to carry on where you were.
        </Notice>
      )}
      <Form
        initial={{ email: returning?.email }}
        parsers={PARSERS}
        send={signIn}
      >
        <Field
          name="email"
          label="E-mail"
          type="email"
          autoComplete="username"
          autoFocus
        />
        <Field
          name="password"
          label="Password"
          type="password"
          autoComplete="current-password"
        />
        <Submit>Sign in</Submit>
      </Form>
      <small>
        For an account or a new password, ask whoever runs Potli’s server.
      </small>
    </div>
  </main>
);
