import {useTranslation} from 'react-i18next';
import {View} from 'react-native';
import PencilIcon from 'react-native-heroicons/outline/PencilIcon';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import Field from '../../components/Field';
import Icon from '../../components/Icon';
import SignatureImage from '../../components/SignatureImage';
import TitleLink from '../../components/TitleLink';
import Touchable from '../../components/Touchable';
import {createStyles} from '../../theme';

/** Shows the drawn `signature`; a tap opens the pad. */
export default function SignatureCard({
  signature,
  signerName,
  error,
  onOpen,
  onClear,
}) {
  const styles = useStyles();
  const {t} = useTranslation('sign');
  return (
    <Card style={styles.card}>
      <Field error={error}>
        <View style={styles.titleRow}>
          <AppText role="heading" variant="bodyStrong" style={styles.title}>
            {t('signature.label')}
          </AppText>
          {signature && <TitleLink label={t('clear')} onPress={onClear} />}
        </View>
        <Touchable
          aria-label={t(signature ? 'signature.redraw' : 'signature.open')}
          onPress={onOpen}>
          <SignatureImage uri={signature?.dataUri} signerName={signerName}>
            <Icon icon={PencilIcon} color="ink" size={26} />
            <AppText
              variant="bodyStrong"
              color="ink"
              align="center"
              style={styles.prompt}>
              {t('signature.open')}
            </AppText>
          </SignatureImage>
        </Touchable>
      </Field>
      {!signature && (
        <AppText variant="secondary" color="textSecondary">
          {t('signature.paperHint')}
        </AppText>
      )}
    </Card>
  );
}

const useStyles = createStyles(({spacing}) => ({
  card: {gap: 6},
  titleRow: {flexDirection: 'row', alignItems: 'center', marginBottom: 2},
  title: {flex: 1},
  prompt: {marginTop: spacing.xs},
}));
