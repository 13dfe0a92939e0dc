// The folders of src/, lowest first: each may import only those before it.
module.exports = [
  'assets',
  'constants',
  'i18n',
  'utils',
  'device',
  'stores',
  'api',
  'hooks',
  'components',
  'screens',
  'navigation',
];
