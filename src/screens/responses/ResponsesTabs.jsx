import {useTranslation} from 'react-i18next';
import {ScrollView} from 'react-native';
import AppText from '../../components/AppText';
import Touchable from '../../components/Touchable';
import {createStyles} from '../../theme';
import {countOutdated, countWaiting} from '../../utils/eventSummary';

/** Waiting needs a roster for its names; the selected tab stays when it empties. */
function listTabs(event, participantList, selectedTab) {
  const outdatedCount = countOutdated(participantList?.participants ?? []);
  return [
    {value: 'answered', count: event.responseCount, isAvailable: true},
    {
      value: 'waiting',
      count: countWaiting(event, participantList),
      isAvailable: event.rosterCount > 0,
    },
    {value: 'outdated', count: outdatedCount, isAvailable: outdatedCount > 0},
  ].filter(tab => tab.isAvailable || tab.value === selectedTab);
}

/** The tabs of Responses with their counts; nothing while there is only one. */
export default function ResponsesTabs({
  event,
  participantList,
  value,
  onChange,
}) {
  const styles = useStyles();
  const {t} = useTranslation('responses');
  const tabs = listTabs(event, participantList, value);
  if (tabs.length === 1) {
    return null;
  }
  return (
    <ScrollView
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={styles.row}>
      {tabs.map(tab => {
        const isSelected = tab.value === value;
        const title = t(`tabs.${tab.value}`);
        return (
          <Touchable
            key={tab.value}
            role="tab"
            aria-selected={isSelected}
            onPress={() => onChange(tab.value)}
            style={[styles.tab, isSelected && styles.selected]}>
            <AppText
              variant="label"
              color={isSelected ? 'text' : 'textSecondary'}
              align="center"
              maxFontSizeMultiplier={1.4}>
              {tab.count === null ? title : `${title} (${tab.count})`}
            </AppText>
          </Touchable>
        );
      })}
    </ScrollView>
  );
}

const useStyles = createStyles(({colors, spacing}) => ({
  bar: {flexGrow: 0, flexShrink: 0},
  row: {flexGrow: 1, paddingHorizontal: spacing.lg},
  tab: {
    flexGrow: 1,
    minHeight: 48,
    justifyContent: 'center',
    paddingHorizontal: spacing.xs,
    paddingTop: spacing.xs,
    borderBottomWidth: 2,
    borderBottomColor: colors.border,
  },
  selected: {borderBottomColor: colors.primary},
}));
