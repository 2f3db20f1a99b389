import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import {createStyles} from '../theme';
import {countCharacters} from '../utils/text';
import AppText from './AppText';
import TitleLink from './TitleLink';

const COLLAPSED_LINE_COUNT = 4;
const COLLAPSED_CHARACTER_COUNT = 200;

/** A titled text, such as terms, that starts clamped when it is long. */
export default function ExpandableText({title, text}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const [isExpanded, setIsExpanded] = useState(false);
  const isLong =
    countCharacters(text) > COLLAPSED_CHARACTER_COUNT ||
    text.split('\n').length > COLLAPSED_LINE_COUNT;
  return (
    <View style={styles.container}>
      <View style={styles.titleRow}>
        <AppText role="heading" variant="bodyStrong" style={styles.title}>
          {title}
        </AppText>
        {isLong && (
          <TitleLink
            label={t(isExpanded ? 'showLess' : 'readAll')}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
      <AppText
        color="textSecondary"
        numberOfLines={
          isLong && !isExpanded ? COLLAPSED_LINE_COUNT : undefined
        }>
        {text}
      </AppText>
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  container: {gap: 6},
  titleRow: {flexDirection: 'row', alignItems: 'center', gap: spacing.sm},
  title: {flex: 1},
}));
