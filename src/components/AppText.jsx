import {Text} from 'react-native';
import {useTheme} from '../theme';

/** `variant` is a key of `theme.typography`, and `color` of `theme.colors`. */
export default function AppText({
  variant = 'body',
  color = 'text',
  align,
  style,
  ...textProps
}) {
  const {typography, colors} = useTheme();
  return (
    <Text
      maxFontSizeMultiplier={2}
      style={[
        typography[variant],
        {color: colors[color], textAlign: align},
        style,
      ]}
      {...textProps}
    />
  );
}
