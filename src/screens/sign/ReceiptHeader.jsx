import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import CheckIcon from 'react-native-heroicons/outline/CheckIcon';
import DocumentCheckIcon from 'react-native-heroicons/outline/DocumentCheckIcon';
import XMarkIcon from 'react-native-heroicons/outline/XMarkIcon';
import AppText from '../../components/AppText';
import Header from '../../components/Header';
import Icon from '../../components/Icon';
import IconButton from '../../components/IconButton';
import useWindowSizeClass from '../../hooks/useWindowSizeClass';
import {createStyles} from '../../theme';
import {getGivenName} from '../../utils/submission';
import {getDecisionKey} from './messages';

/** States the recorded decision. `overlap` is the height that the card covers. */
export default function ReceiptHeader({receipt, overlap, onClose}) {
  const styles = useStyles();
  const {t} = useTranslation('sign');
  const {isShort} = useWindowSizeClass();
  const {event, submission} = receipt;
  const {authorized, participantName} = submission;
  const markSize = isShort ? 52 : 76;
  return (
    <Header patternRowCount={8}>
      <View style={[styles.hero, {paddingBottom: overlap + 6}]}>
        <View
          style={[
            styles.mark,
            authorized && styles.accentMark,
            !isShort && styles.fullMark,
            {width: markSize, height: markSize},
          ]}>
          <Icon
            icon={authorized ? CheckIcon : DocumentCheckIcon}
            color={authorized ? 'onAccent' : 'onHeader'}
            size={markSize / 2}
            strokeWidth={authorized ? 3 : 1.5}
          />
        </View>
        <AppText
          role="heading"
          variant={isShort ? 'title' : 'display'}
          color="onHeader"
          align="center"
          numberOfLines={3}
          maxFontSizeMultiplier={1.3}>
          {t(getDecisionKey(event, submission, 'receipt'), {
            name: getGivenName(participantName),
          })}
        </AppText>
        <AppText
          color="onHeaderSecondary"
          align="center"
          maxFontSizeMultiplier={1.3}>
          {t('receipt.subtitle')}
        </AppText>
        <View style={styles.close}>
          <IconButton
            variant="header"
            icon={XMarkIcon}
            label={t('close')}
            onPress={onClose}
          />
        </View>
      </View>
    </Header>
  );
}

const useStyles = createStyles(({colors, spacing, radii}) => ({
  hero: {alignItems: 'center', gap: spacing.xs},
  mark: {
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: spacing.sm,
    borderRadius: radii.pill,
    backgroundColor: colors.headerControl,
  },
  accentMark: {backgroundColor: colors.accent},
  fullMark: {marginTop: spacing.xxl, marginBottom: spacing.md},
  close: {position: 'absolute', top: 0, left: 0},
}));
