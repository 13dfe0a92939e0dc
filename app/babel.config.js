module.exports = {
  presets: ['module:@react-native/babel-preset'],
  plugins: [
    ['transform-inline-environment-variables', { include: ['POTLI_HOST'] }],
    'react-native-worklets/plugin',
  ],
};
