import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import BellIcon from 'react-native-heroicons/outline/BellIcon';
import {useDispatch, useSelector} from 'react-redux';
import ListCard from '../../components/ListCard';
import Notice from '../../components/Notice';
import Section from '../../components/Section';
import SwitchRow from '../../components/SwitchRow';
import usePlatform from '../../hooks/usePlatform';
import {notificationsToggled} from '../../store/preferencesSlice';

export default function NotificationsSection() {
  const {t} = useTranslation('settings');
  const dispatch = useDispatch();
  const {pushService, openSettings} = usePlatform();
  const isEnabled = useSelector(
    state => state.preferences.areNotificationsEnabled,
  );
  const [isDenied, setIsDenied] = useState(false);

  const handleChange = async isRequested => {
    const isGranted = isRequested && (await pushService.register());
    setIsDenied(isRequested && !isGranted);
    dispatch(notificationsToggled(isGranted));
  };

  return (
    <Section title={t('notifications')}>
      <ListCard>
        <SwitchRow
          icon={BellIcon}
          title={t('newResponses')}
          subtitle={t('notificationsLimit')}
          value={isEnabled}
          onChange={handleChange}
        />
      </ListCard>
      {isDenied && (
        <Notice
          message={t('notificationsDenied')}
          action={{label: t('openSettings'), onPress: openSettings}}
        />
      )}
    </Section>
  );
}
