import { View } from 'react-native';

export default function Gradient({ colors, style, children }) {
  return (
    <View style={[style, { backgroundImage: `linear-gradient(${colors})` }]}>
      {children}
    </View>
  );
}
