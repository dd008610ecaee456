import { Pressable, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

// NativeWind drops a function `style` on phones, so the type excludes it.
export type TouchableProps = Omit<PressableProps, 'style'> & { style?: StyleProp<ViewStyle> };

export function Touchable({ className = '', ...pressableProps }: TouchableProps) {
  return (
    <Pressable role="button" className={`active:opacity-70 ${className}`} {...pressableProps} />
  );
}
