import {useTranslation} from 'react-i18next';
import {Linking, View} from 'react-native';
import ChatBubbleOvalLeftIcon from 'react-native-heroicons/outline/ChatBubbleOvalLeftIcon';
import PhoneIcon from 'react-native-heroicons/outline/PhoneIcon';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import Columns from '../../components/Columns';
import {formatPhone} from '../../utils/phone';
import {showToast} from '../../utils/toast';

/** The guardian of `response`, with Call and WhatsApp when it has a phone. */
export default function GuardianCard({response}) {
  const {t} = useTranslation('responses');
  const {guardianName, guardianPhone} = response;

  const openUrl = url =>
    Linking.openURL(url).catch(() =>
      showToast(t('detail.contactFailed'), 'error'),
    );

  return (
    <Card>
      <View>
        <AppText variant="bodyStrong">{guardianName}</AppText>
        <AppText selectable color="textSecondary">
          {guardianPhone ? formatPhone(guardianPhone) : t('detail.noPhone')}
        </AppText>
      </View>
      {Boolean(guardianPhone) && (
        <Columns minColumnWidth={120}>
          <Button
            variant="secondary"
            icon={PhoneIcon}
            label={t('detail.call')}
            onPress={() => openUrl(`tel:+55${guardianPhone}`)}
          />
          <Button
            variant="secondary"
            icon={ChatBubbleOvalLeftIcon}
            label={t('detail.whatsApp')}
            onPress={() => openUrl(`https://wa.me/55${guardianPhone}`)}
          />
        </Columns>
      )}
    </Card>
  );
}
