import {
  NativeModules,
  requireNativeComponent,
  StyleSheet,
} from 'react-native';

// Both native parts are in ios/Potli/TryOn. Android has neither.
export const hasDepthCamera = Boolean(
  NativeModules.TryOnSupport?.getConstants().hasDepthCamera,
);

const TryOnView = hasDepthCamera && requireNativeComponent('TryOnView');

export const canTryOn = product =>
  hasDepthCamera && Boolean(product.tryOnModelUrl);

/** Fills its parent. Once the model has loaded or failed to, `onStatus` hears `searching`, `tracking` or `failed`. */
export const FaceCamera = ({ modelUrl, onStatus }) => (
  <TryOnView
    modelUrl={modelUrl}
    onStatus={({ nativeEvent }) => onStatus(nativeEvent.status)}
    style={StyleSheet.absoluteFill}
  />
);
