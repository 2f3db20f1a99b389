import {useTranslation} from 'react-i18next';
import Screen from '../../components/Screen';
import TabHeader from '../../components/TabHeader';

export default function SignScreen() {
  const {t} = useTranslation();
  return <Screen header={<TabHeader title={t('tabs.Sign')} />} />;
}
