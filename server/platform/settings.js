import {
  cleanEnv,
  EnvMissingError,
  host,
  makeValidator,
  port,
  str,
} from 'envalid';
import { OperatorError } from './errors.js';
import { appVersionSettings } from './http/appVersion.js';

export const wholeNumber = makeValidator(text => {
  if (!/^\d{1,15}$/.test(text)) {
    throw new Error('must be a whole number');
  }
  return Number(text);
});

export const atLeastOne = makeValidator(text => {
  if (!/^[1-9]\d{0,5}$/.test(text)) {
    throw new Error('must be a whole number from 1 to 999999');
  }
  return Number(text);
});

// Paths are appended to it, so a closing slash is dropped.
const baseUrl = makeValidator(text => {
  if (!/^https?:\/\//.test(text) || !URL.canParse(text)) {
    throw new Error('must be an address such as https://api.example.com');
  }
  return text.replace(/\/+$/, '');
});

export const secret = makeValidator(text => {
  if (text.length < 32) {
    throw new Error('must have at least 32 characters');
  }
  return text;
});

export const storageSettings = {
  DATA_DIR: str({ default: '.data' }),
  DATABASE_URL: str({ default: undefined }),
  REPLICA_URL: str({ default: undefined }),
  DATABASE_POOL_SIZE: atLeastOne({ default: 30 }),
  QUERY_TIMEOUT_SECONDS: atLeastOne({ default: 10 }),
  LOG_LEVEL: str({
    default: 'info',
    choices: ['silent', 'error', 'warn', 'info', 'debug'],
  }),
};

export const servingSettings = {
  HOST: host({ default: '127.0.0.1' }),
  PORT: port({ default: 4000 }),
  PUBLIC_URL: baseUrl({ desc: 'the address at which phones reach the API' }),
  SIGNING_SECRET: secret({ desc: '32 or more random characters' }),
  REQUEST_ARRIVAL_SECONDS: atLeastOne({ default: 300 }),
  REQUESTS_PER_MINUTE: wholeNumber({ default: 0 }),
  ...appVersionSettings,
};

/** Checks every setting, and names all that are wrong at once. */
export function readSettings(env, specs) {
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const describe = ([name, error]) =>
    error instanceof EnvMissingError
      ? `  ${name} is missing: ${specs[name].desc}`
      : `  ${name}: ${error.message}`;
  const reporter = ({ errors }) => {
    const problems = Object.entries(errors).map(describe);
    if (problems.length > 0) {
      throw new OperatorError(
        ['Check these settings:', ...problems].join('\n'),
      );
    }
  };
  return { ...cleanEnv(Object.fromEntries(given), specs, { reporter }) };
}
