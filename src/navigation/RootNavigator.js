import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Portal } from 'react-native-paper';
import { useViewer } from '../queries/viewer';
import { useSessionState } from '../stores/session';
import { navigationTheme } from '../theme/themes';
import { colors, typography } from '../theme/tokens';
import { linking } from './linking';
import { NotificationPressHandler } from './NotificationPressHandler';
import { listPermittedRoutes } from './routes';
import { membershipRoutes, signInRoutes } from './routes/auth';
import { ViewerProvider } from './ViewerProvider';

const Stack = createNativeStackNavigator();

const SCREEN_OPTIONS = {
  headerTitleAlign: 'center',
  headerBackButtonDisplayMode: 'minimal',
  headerTintColor: colors.text,
  headerTitleStyle: {
    fontFamily: 'System',
    fontSize: typography.heading.fontSize,
    fontWeight: '600',
  },
};

/** A deep link can give the top screen another record, which must not inherit its open sheet. */
function renderKeyedByRecord({ route: { params = {} }, children }) {
  const idEntries = Object.entries(params).filter(([name]) => /^id$|Id$/.test(name));
  return <Fragment key={idEntries.join()}>{children}</Fragment>;
}

export function RootNavigator() {
  return (
    <ViewerProvider>
      <StackNavigator />
    </ViewerProvider>
  );
}

function StackNavigator() {
  const { t } = useTranslation();
  const { token } = useSessionState();
  const viewer = useViewer();
  const [isReady, setIsReady] = useState(false);
  const authRoutes = token ? membershipRoutes : signInRoutes;
  const routes = viewer ? listPermittedRoutes(viewer.member) : authRoutes;

  return (
    <NavigationContainer
      theme={navigationTheme}
      // Sign-in leaves the URL alone, so a link that needs it opens afterwards.
      linking={viewer ? linking : undefined}
      onReady={() => setIsReady(true)}
      documentTitle={{
        formatter: options => [options?.title, t('common.appName')].filter(Boolean).join(' · '),
      }}
    >
      {/* Bottom sheets render in this host, where they can read the viewer and navigate. */}
      <Portal.Host>
        <Stack.Navigator screenOptions={SCREEN_OPTIONS} screenLayout={renderKeyedByRecord}>
          {routes.map(({ name, component, options }) => (
            <Stack.Screen
              key={name}
              name={name}
              component={component}
              options={{ title: t(`screens.${name}`), ...options }}
            />
          ))}
        </Stack.Navigator>
      </Portal.Host>
      {viewer && isReady ? <NotificationPressHandler /> : null}
    </NavigationContainer>
  );
}
