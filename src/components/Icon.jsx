import {memo} from 'react';
import {useTheme} from '../theme';

/** A decorative Heroicon; `color` is a key of `theme.colors`. */
function Icon({icon: Glyph, color = 'text', size = 20, ...svgProps}) {
  const {colors} = useTheme();
  return (
    <Glyph
      aria-hidden
      color={colors[color]}
      size={size}
      style={style}
      {...svgProps}
    />
  );
}

// A form has dozens of icons, and renders on each keystroke.
export default memo(Icon);

const style = {flexShrink: 0};
