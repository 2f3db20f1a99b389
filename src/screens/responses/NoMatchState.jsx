import {useTranslation} from 'react-i18next';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import EmptyState from '../../components/EmptyState';

/** Says that a search or a filter hides every row; `onClear` shows them again. */
export default function NoMatchState({onClear}) {
  const {t} = useTranslation('responses');
  return (
    <EmptyState
      icon={MagnifyingGlassIcon}
      title={t('noMatch.title')}
      message={t('noMatch.message')}
      action={{
        variant: 'secondary',
        label: t('noMatch.clear'),
        onPress: onClear,
      }}
    />
  );
}
