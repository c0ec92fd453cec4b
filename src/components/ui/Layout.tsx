import { View, type ViewProps, type ViewStyle } from 'react-native';
import { spacing } from '../../styles';

interface LayoutProps extends ViewProps {
  gap?: keyof typeof spacing;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fill?: boolean;
  wrap?: boolean;
}

export function Column({ gap, align, justify, fill, wrap, style, ...props }: LayoutProps) {
  const layout: ViewStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fill ? 1 : undefined,
    flexWrap: wrap ? 'wrap' : undefined,
  };
  return <View style={[layout, style]} {...props} />;
}

export function Row({ align = 'center', style, ...props }: LayoutProps) {
  return <Column align={align} style={[{ flexDirection: 'row' }, style]} {...props} />;
}
