import {useTranslation} from 'react-i18next';
import {Linking} from 'react-native';
import ArrowTopRightOnSquareIcon from 'react-native-heroicons/outline/ArrowTopRightOnSquareIcon';
import ComputerDesktopIcon from 'react-native-heroicons/outline/ComputerDesktopIcon';
import ShieldCheckIcon from 'react-native-heroicons/outline/ShieldCheckIcon';
import {useDispatch, useSelector} from 'react-redux';
import AppText from '../../components/AppText';
import Button from '../../components/Button';
import Card from '../../components/Card';
import ChipGroup from '../../components/ChipGroup';
import Icon from '../../components/Icon';
import ListCard from '../../components/ListCard';
import ListRow from '../../components/ListRow';
import Screen from '../../components/Screen';
import ScrollContent from '../../components/ScrollContent';
import Section from '../../components/Section';
import TabHeader from '../../components/TabHeader';
import {useUser} from '../../hooks/useAccount';
import {buildApiUrl} from '../../services/api';
import {themeChanged} from '../../store/preferencesSlice';
import AccountCard from './AccountCard';
import NotificationsSection from './NotificationsSection';

const THEMES = ['light', 'dark', 'system'];

function PageLinkRow({path, ...rowProps}) {
  return (
    <ListRow
      role="link"
      trailing={<Icon icon={ArrowTopRightOnSquareIcon} size={18} />}
      onPress={() => Linking.openURL(buildApiUrl(path))}
      {...rowProps}
    />
  );
}

export default function SettingsScreen({navigation}) {
  const {t} = useTranslation('settings');
  const dispatch = useDispatch();
  const user = useUser();
  const theme = useSelector(state => state.preferences.theme);
  return (
    <Screen header={<TabHeader title={t('tabs.Settings')} />}>
      <ScrollContent>
        <Section title={t('appearance')}>
          <ChipGroup
            label={t('appearance')}
            options={THEMES.map(value => ({
              value,
              label: t(`themes.${value}`),
            }))}
            value={theme}
            onChange={value => dispatch(themeChanged(value))}
          />
        </Section>
        {user && <NotificationsSection />}
        <Section title={t('account')}>
          {user ? (
            <AccountCard user={user} />
          ) : (
            <Card>
              <AppText variant="heading">{t('signedOutTitle')}</AppText>
              <AppText color="textSecondary">{t('signedOutMessage')}</AppText>
              <Button
                label={t('signIn')}
                onPress={() => navigation.navigate('SignIn')}
              />
            </Card>
          )}
        </Section>
        <Section title={t('about')}>
          <ListCard>
            {user && (
              <PageLinkRow
                path="/"
                icon={ComputerDesktopIcon}
                title={t('webPlatform')}
              />
            )}
            <PageLinkRow
              path="/privacy"
              icon={ShieldCheckIcon}
              title={t('privacy')}
            />
          </ListCard>
        </Section>
      </ScrollContent>
    </Screen>
  );
}
