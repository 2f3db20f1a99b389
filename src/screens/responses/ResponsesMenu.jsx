import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import ListBulletIcon from 'react-native-heroicons/outline/ListBulletIcon';
import PencilSquareIcon from 'react-native-heroicons/outline/PencilSquareIcon';
import MenuButton from '../../components/MenuButton';
import useIsOnline from '../../hooks/useIsOnline';

export default function ResponsesMenu({event}) {
  const {t} = useTranslation('responses');
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const {id: eventId, rosterCount} = event;
  const hasRoster = rosterCount > 0;
  const items = [
    {
      label: t('recordPaper'),
      subtitle: t('recordPaperHint'),
      icon: PencilSquareIcon,
      disabled: !isOnline,
      onPress: () => navigation.navigate('PaperAnswer', {eventId}),
    },
    {
      label: t(hasRoster ? 'roster.title' : 'roster.add'),
      subtitle: hasRoster
        ? t('roster.nameCount', {count: rosterCount})
        : t('roster.addHint'),
      icon: ListBulletIcon,
      onPress: () =>
        navigation.navigate(hasRoster ? 'Roster' : 'RosterImport', {eventId}),
    },
  ];
  return <MenuButton title={event.title} items={items} />;
}
