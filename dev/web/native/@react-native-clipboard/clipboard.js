export { Clipboard as default } from 'react-native-web';
