import { View } from 'react-native';

const permission = { hasPermission: true, requestPermission: async () => true };

export const useCameraPermission = () => permission;
export const useCameraDevice = () => ({ hasTorch: true });
export const useCodeScanner = scanner => scanner;
export const Camera = props => <View testID="camera" {...props} />;
