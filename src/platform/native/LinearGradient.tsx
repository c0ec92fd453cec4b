import NativeLinearGradient from 'react-native-linear-gradient';
import type { LinearGradientProps } from '../Platform';

export function LinearGradient(props: LinearGradientProps) {
  return <NativeLinearGradient {...props} />;
}
