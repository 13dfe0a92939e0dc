import { View } from 'react-native';

export default function LinearGradient({
  colors,
  start = { x: 0.5, y: 0 },
  end = { x: 0.5, y: 1 },
  style,
  ...props
}) {
  const angle = Math.atan2(end.x - start.x, start.y - end.y);
  return (
    <View
      style={[
        style,
        { backgroundImage: `linear-gradient(${angle}rad, ${colors.join()})` },
      ]}
      {...props}
    />
  );
}
