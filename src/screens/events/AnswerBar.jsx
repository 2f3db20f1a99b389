import {View} from 'react-native';
import {createStyles} from '../../theme';
import {getExpectedTotal} from '../../utils/eventSummary';

/** Authorized and declined answers as shares of the expected total, if any. */
export default function AnswerBar({event}) {
  const styles = useStyles();
  const expectedTotal = getExpectedTotal(event);
  if (expectedTotal === null) {
    return null;
  }
  const total = Math.max(expectedTotal, event.responseCount);
  const renderSegment = (count, style) =>
    count > 0 && <View style={[style, {width: `${(100 * count) / total}%`}]} />;
  return (
    <View aria-hidden style={styles.track}>
      {renderSegment(event.authorizedCount, styles.authorized)}
      {renderSegment(event.declinedCount, styles.declined)}
    </View>
  );
}

const useStyles = createStyles(({colors, radii}) => ({
  track: {
    height: 8,
    flexDirection: 'row',
    gap: 2,
    overflow: 'hidden',
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  authorized: {flexShrink: 1, backgroundColor: colors.success},
  declined: {backgroundColor: colors.danger},
}));
