import {useTranslation} from 'react-i18next';
import {Linking, View} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import CheckMark from '../../components/CheckMark';
import Field from '../../components/Field';
import TextLink from '../../components/TextLink';
import Touchable from '../../components/Touchable';
import {buildApiUrl} from '../../services/api';
import {createStyles} from '../../theme';
import {getGivenName} from '../../utils/submission';
import {getFormErrorMessage} from './messages';

// The check mark's width and the gap after it.
const TEXT_INDENT = 36;

/** The adult guardian's checkbox, with the consent sentence and its link. */
export default function AdultConfirmation({values, fieldErrors, onChange}) {
  const styles = useStyles();
  const {t} = useTranslation('sign');
  const {adultConfirmed, participantName} = values;
  return (
    <Card>
      <Field error={getFormErrorMessage(fieldErrors, 'adultConfirmed', t)}>
        <Touchable
          role="checkbox"
          aria-checked={adultConfirmed}
          onPress={() => onChange('adultConfirmed', !adultConfirmed)}
          style={styles.row}>
          <CheckMark isChecked={adultConfirmed} />
          <View style={styles.text}>
            <AppText>
              {t('signature.adult', {name: getGivenName(participantName)})}
            </AppText>
            <AppText variant="secondary" color="textSecondary">
              {t('signature.consent')}
            </AppText>
          </View>
        </Touchable>
        <TextLink
          role="link"
          variant="secondary"
          color="textSecondary"
          label={t('privacy')}
          onPress={() => Linking.openURL(buildApiUrl('/privacy'))}
          style={styles.link}
        />
      </Field>
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  row: {flexDirection: 'row', gap: spacing.md},
  text: {flex: 1, gap: spacing.xs},
  link: {alignSelf: 'flex-start', marginLeft: TEXT_INDENT, marginVertical: -10},
}));
