import {useTranslation} from 'react-i18next';
import {ActivityIndicator} from 'react-native';
import AppText from '../../components/AppText';
import Card from '../../components/Card';
import DetailRow from '../../components/DetailRow';
import SignatureImage from '../../components/SignatureImage';
import TextLink from '../../components/TextLink';
import {useSignatureImage} from '../../hooks/useMedia';
import {useTheme} from '../../theme';
import {formatInstant} from '../../utils/dates';

function SignaturePlaceholder({query}) {
  const {t} = useTranslation('responses');
  const {colors} = useTheme();
  if (query.isFetching) {
    return <ActivityIndicator aria-label={t('loading')} color={colors.ink} />;
  }
  return (
    <>
      <AppText variant="secondary" color="inkSecondary" align="center">
        {t(query.isPaused ? 'offlineMessage' : 'detail.signatureFailed')}
      </AppText>
      {!query.isPaused && (
        <TextLink color="ink" label={t('retry')} onPress={query.refetch} />
      )}
    </>
  );
}

/** The signature of `response`, or the paper note, with its time and receipt. */
export default function SignatureCard({response}) {
  const {t} = useTranslation('responses');
  const signatureQuery = useSignatureImage(response.signatureKey);
  const {source} = response;
  return (
    <Card>
      {source === 'paper' ? (
        <AppText color="textSecondary">{t('detail.paperNote')}</AppText>
      ) : (
        <SignatureImage
          uri={signatureQuery.data}
          signerName={response.guardianName}>
          <SignaturePlaceholder query={signatureQuery} />
        </SignatureImage>
      )}
      <DetailRow
        label={t('detail.signedAt', {context: source})}
        value={formatInstant(response.signedAt, t)}
      />
      <DetailRow label={t('detail.source')} value={t(`sources.${source}`)} />
      {source !== 'paper' && (
        <DetailRow
          label={t('detail.adultConfirmed')}
          value={t(response.adultConfirmed ? 'yes' : 'no')}
        />
      )}
      <DetailRow label={t('detail.receipt')} value={response.receiptNo} />
    </Card>
  );
}
