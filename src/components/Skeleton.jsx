import {useEffect, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {AccessibilityInfo, Animated, View} from 'react-native';
import {createStyles} from '../theme';
import Card from './Card';

const CARD_COUNT = 3;

function createPulse(opacity) {
  const fadeTo = toValue =>
    Animated.timing(opacity, {toValue, duration: 700, useNativeDriver: true});
  return Animated.loop(Animated.sequence([fadeTo(0.5), fadeTo(1)]));
}

/** Placeholder cards for content that is loading. */
export default function Skeleton() {
  const styles = useStyles();
  const {t} = useTranslation();
  const [opacity] = useState(() => new Animated.Value(1));

  useEffect(() => {
    const pulse = createPulse(opacity);
    let isMounted = true;
    AccessibilityInfo.isReduceMotionEnabled().then(isMotionReduced => {
      if (isMounted && !isMotionReduced) {
        pulse.start();
      }
    });
    return () => {
      isMounted = false;
      pulse.stop();
    };
  }, [opacity]);

  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('loading')}
      style={[styles.list, {opacity}]}>
      {Array.from({length: CARD_COUNT}, (_, index) => (
        <Card key={index}>
          <View style={styles.row}>
            <View style={styles.tile} />
            <View style={styles.lines}>
              <View style={[styles.line, styles.longLine]} />
              <View style={[styles.line, styles.shortLine]} />
            </View>
          </View>
          <View style={styles.line} />
        </Card>
      ))}
    </Animated.View>
  );
}

const useStyles = createStyles(({colors, spacing, radii}) => ({
  list: {gap: spacing.md},
  row: {flexDirection: 'row', alignItems: 'center', gap: spacing.md},
  tile: {
    width: 50,
    height: 50,
    borderRadius: radii.button,
    backgroundColor: colors.surfaceMuted,
  },
  lines: {flex: 1, gap: 10},
  line: {
    height: 12,
    borderRadius: radii.pill,
    backgroundColor: colors.surfaceMuted,
  },
  longLine: {width: '80%'},
  shortLine: {width: '45%'},
}));
