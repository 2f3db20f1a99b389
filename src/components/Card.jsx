import {View} from 'react-native';
import {createStyles} from '../theme';
import Touchable from './Touchable';

/** A raised surface; with `onPress` the whole card is a button. */
export default function Card({onPress, style, ...viewProps}) {
  const styles = useStyles();
  const cardStyle = [styles.card, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...viewProps} />
  ) : (
    <View style={cardStyle} {...viewProps} />
  );
}

const useStyles = createStyles(({colors, spacing, radii, shadows}) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    backgroundColor: colors.surface,
    boxShadow: shadows.card,
  },
}));
