import { StyleSheet, View } from 'react-native';
import LinearGradient from 'react-native-linear-gradient';

export default function Gradient({ colors, style, children }) {
  return (
    <View style={[styles.frame, style]}>
      <LinearGradient colors={colors} style={StyleSheet.absoluteFill} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { overflow: 'hidden' },
});
