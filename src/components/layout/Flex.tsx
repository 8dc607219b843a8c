import { View, type FlexStyle, type ViewProps } from 'react-native';
import { spacing, type SpacingName } from '../../themes';

interface FlexProps extends ViewProps {
  gap?: SpacingName;
  align?: FlexStyle['alignItems'];
  justify?: FlexStyle['justifyContent'];
  /** Takes the space that its siblings leave. */
  fills?: boolean;
  wraps?: boolean;
}

export function Column({
  gap,
  align,
  justify,
  fills,
  wraps,
  style,
  ...viewProps
}: FlexProps) {
  const flexStyle: FlexStyle = {
    gap: gap && spacing[gap],
    alignItems: align,
    justifyContent: justify,
    flex: fills ? 1 : undefined,
    flexWrap: wraps ? 'wrap' : undefined,
  };
  return <View style={[flexStyle, style]} {...viewProps} />;
}

export function Row({ align = 'center', style, ...flexProps }: FlexProps) {
  return (
    <Column
      align={align}
      style={[{ flexDirection: 'row' }, style]}
      {...flexProps}
    />
  );
}
