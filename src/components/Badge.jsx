import {View} from 'react-native';
import {createStyles, useTheme} from '../theme';
import AppText from './AppText';

/** A status word; `tone` is a key of `theme.tones`. */
export default function Badge({label, tone = 'neutral', style}) {
  const styles = useStyles();
  const {color, backgroundColor} = useTheme().tones[tone];
  return (
    <View style={[styles.badge, {backgroundColor}, style]}>
      <AppText variant="captionStrong" color={color}>
        {label}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({radii}) => ({
  badge: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: 3,
    borderRadius: radii.input,
  },
}));
