import {
  StyleSheet,
  Text as WebText,
  useWindowDimensions as useWebDimensions,
} from 'react-native-web';
import { create } from 'zustand';

const useTextSize = create(() => ({ scale: 1 }));

/** Stands for the phone's text size setting, which react-native-web lacks. */
export const setTextScale = scale => useTextSize.setState({ scale });

export const useWindowDimensions = () => ({
  ...useWebDimensions(),
  fontScale: useTextSize(size => size.scale),
});

function scaled(style, scale) {
  const { fontSize, lineHeight } = StyleSheet.flatten(style);
  return [
    style,
    fontSize && { fontSize: fontSize * scale },
    lineHeight && { lineHeight: lineHeight * scale },
  ];
}

export function Text({
  allowFontScaling = true,
  adjustsFontSizeToFit,
  maxFontSizeMultiplier = Infinity,
  style,
  ...props
}) {
  const scale = useTextSize(size =>
    allowFontScaling && !adjustsFontSizeToFit
      ? Math.min(size.scale, maxFontSizeMultiplier)
      : 1,
  );
  return (
    <WebText style={scale === 1 ? style : scaled(style, scale)} {...props} />
  );
}
