import {
  DarkTheme,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import {createNativeStackNavigator} from '@react-navigation/native-stack';
import {useEffect, useRef, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useSelector} from 'react-redux';
import {useUser} from '../hooks/useAccount';
import useLiveUpdates from '../hooks/useLiveUpdates';
import usePlatform from '../hooks/usePlatform';
import authRoutes from '../screens/auth/routes';
import editorRoutes from '../screens/editor/routes';
import eventRoutes from '../screens/events/routes';
import exportRoutes from '../screens/export/routes';
import responseRoutes from '../screens/responses/routes';
import settingsRoutes from '../screens/settings/routes';
import signRoutes, {paperAnswerRoutes} from '../screens/sign/routes';
import {useTheme} from '../theme';
import {linking} from './linking';
import TabNavigator from './TabNavigator';

const Stack = createNativeStackNavigator();

const ORGANIZER_ROUTES = [
  ...eventRoutes,
  ...editorRoutes,
  ...responseRoutes,
  ...paperAnswerRoutes,
  ...exportRoutes,
  ...settingsRoutes,
];

function buildNavigationTheme({scheme, colors}) {
  const baseTheme = scheme === 'dark' ? DarkTheme : DefaultTheme;
  return {
    ...baseTheme,
    colors: {...baseTheme.colors, background: colors.background},
  };
}

/** Restarts the stack at Events on sign-in, and at Sign-in when a session ends. */
function useSessionNavigation(navigationRef, userId) {
  const previousUserId = useRef(userId);
  useEffect(() => {
    if (userId !== previousUserId.current && navigationRef.isReady()) {
      navigationRef.reset({routes: [{name: userId ? 'Tabs' : 'SignIn'}]});
    }
    previousUserId.current = userId;
  }, [navigationRef, userId]);
}

function useNotificationNavigation(navigationRef, isEnabled) {
  const {pushService} = usePlatform();
  useEffect(() => {
    if (!isEnabled) {
      return undefined;
    }
    // Pushing on top keeps a form that is being filled in.
    return pushService.onMessage(({eventId}) =>
      navigationRef.navigate('Responses', {eventId}),
    );
  }, [navigationRef, isEnabled, pushService]);
}

export default function RootNavigator() {
  const {t} = useTranslation();
  const theme = useTheme();
  const navigationRef = useNavigationContainerRef();
  const userId = useUser()?.id;
  const hasSkippedSignIn = useSelector(state => state.session.hasSkippedSignIn);
  const [isReady, setIsReady] = useState(false);

  useLiveUpdates();
  useSessionNavigation(navigationRef, userId);
  useNotificationNavigation(navigationRef, isReady && Boolean(userId));

  const routes = [...(userId ? ORGANIZER_ROUTES : authRoutes), ...signRoutes];
  return (
    <NavigationContainer
      ref={navigationRef}
      linking={linking}
      theme={buildNavigationTheme(theme)}
      documentTitle={{formatter: () => t('appName')}}
      onReady={() => setIsReady(true)}>
      <Stack.Navigator
        initialRouteName={userId || hasSkippedSignIn ? 'Tabs' : 'SignIn'}
        screenOptions={{headerShown: false}}>
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {routes.map(route => (
          <Stack.Screen key={route.name} {...route} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
