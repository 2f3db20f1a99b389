import {View} from 'react-native';
import {createStyles, useTheme} from '../theme';
import Icon from './Icon';

/** An icon on a tinted disc; `tone` is a key of `theme.tones`. */
export default function IconCircle({icon, tone = 'neutral', size = 42}) {
  const styles = useStyles();
  const {color, backgroundColor} = useTheme().tones[tone];
  return (
    <View style={[styles.circle, {width: size, height: size, backgroundColor}]}>
      <Icon
        icon={icon}
        color={tone === 'neutral' ? 'text' : color}
        size={Math.round(size * 0.48)}
      />
    </View>
  );
}

const useStyles = createStyles(({radii}) => ({
  circle: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
  },
}));
