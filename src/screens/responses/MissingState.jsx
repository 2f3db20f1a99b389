import {useNavigation} from '@react-navigation/native';
import {useTranslation} from 'react-i18next';
import MagnifyingGlassIcon from 'react-native-heroicons/outline/MagnifyingGlassIcon';
import EmptyState from '../../components/EmptyState';
import ScrollContent from '../../components/ScrollContent';
import Skeleton from '../../components/Skeleton';

/**
 * Replaces a 'response' or 'participant' that is absent from the data of `query`.
 * Cached data may predate it, so a fetch in progress shows as loading.
 */
export default function MissingState({resource, query}) {
  const {t} = useTranslation('responses');
  const navigation = useNavigation();
  return (
    <ScrollContent>
      {query.isFetching ? (
        <Skeleton />
      ) : (
        <EmptyState
          icon={MagnifyingGlassIcon}
          title={t(`missing.${resource}.title`)}
          message={t(`missing.${resource}.message`)}
          action={{
            variant: 'secondary',
            label: t('missing.goBack'),
            onPress: navigation.goBack,
          }}
        />
      )}
    </ScrollContent>
  );
}
