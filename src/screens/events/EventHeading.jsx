import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import AppText from '../../components/AppText';
import Badge from '../../components/Badge';
import {createStyles} from '../../theme';
import {getEffectiveStatus} from '../../utils/eventSummary';

const STATUS_TONES = {draft: 'warning', open: 'success', closed: 'neutral'};

/** An event's title above its kind and status. Other props go to the title. */
export default function EventHeading({event, style, ...titleProps}) {
  const styles = useStyles();
  const {t} = useTranslation();
  const status = getEffectiveStatus(event);
  return (
    <View style={[styles.column, style]}>
      <AppText variant="heading" {...titleProps}>
        {event.title || t('untitledEvent')}
      </AppText>
      <View style={styles.row}>
        <AppText variant="secondary" color="textSecondary" style={styles.kind}>
          {t(`kinds.${event.kind}`)}
        </AppText>
        <Badge tone={STATUS_TONES[status]} label={t(`statuses.${status}`)} />
      </View>
    </View>
  );
}

const useStyles = createStyles(({spacing}) => ({
  column: {gap: spacing.xs},
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    gap: spacing.xs,
  },
  kind: {flexGrow: 1, flexShrink: 1},
}));
