import {useTheme} from '../theme';

/** A decorative Heroicon; `color` is a key of `theme.colors`. */
export default function Icon({
  icon: Glyph,
  color = 'text',
  size = 20,
  ...svgProps
}) {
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

const style = {flexShrink: 0};
