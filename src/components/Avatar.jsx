import {View} from 'react-native';
import {createStyles} from '../theme';
import AppText from './AppText';

/** A decorative disc with one or two characters, such as initials. */
export default function Avatar({text}) {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.avatar}>
      <AppText variant="label" maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  avatar: {
    width: 42,
    height: 42,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
}));
