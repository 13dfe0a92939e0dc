// Imported through device/, so that Metro loads it at first use and not at start.
export { WebView } from 'react-native-webview';
