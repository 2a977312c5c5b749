import {
  CommonActions,
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { useState, type ComponentType, type ReactNode } from 'react';
import { lockGrownUps } from '@/services/accounts';
import { players } from '@/services/players';
import { palette, useCalmMotion } from '@/ui';
import { t } from '../strings';
import { useFollowedPupil } from '../useFollowedPupil';
import { adultRoutes } from './adultRoutes';
import { linking } from './linking';
import { pupilRoutes } from './pupilRoutes';
import { openingPlace, playerIn, type Routes } from './routes';
import { Stack } from './Stack';
import { useBackButtons } from './useBackButtons';
import { useLongAbsence } from './useLongAbsence';
import { useNewRelease } from './useNewRelease';

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };
const SCREENS: Record<keyof Routes, unknown> = { ...pupilRoutes, ...adultRoutes };

// These ask before they are left, so a swipe must not close them.
const NO_SWIPE = [
  'Game',
  'Challenge',
  'AddPupils',
  'TaskEditor',
  'NewPlayer',
  'Join',
  'AddChild',
  'JoinChild',
];

// Starting again after a crash must not reopen the address that crashed.
let opensAddress = linking.enabled;

export function AppNavigator({ onReady }: { onReady: () => void }): ReactNode {
  const navigation = useNavigationContainerRef<Routes>();
  const [opening] = useState(() => (opensAddress ? undefined : { routes: [openingPlace()] }));
  const calm = useCalmMotion();
  const [playing, setPlaying] = useState(playerIn(opening));
  useFollowedPupil(playing);
  const backButtons = useBackButtons();
  useNewRelease(navigation);

  // Whoever picks the device up may not be the one who put it down.
  useLongAbsence(() => {
    lockGrownUps();
    if (!playing || players.getState().length < 2) return;
    const toPicker = CommonActions.reset({ routes: [{ name: 'Picker' }] });
    navigation.dispatch({ ...toPicker, source: navigation.getCurrentRoute()?.key });
  });

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      initialState={opening}
      linking={linking}
      documentTitle={{ formatter: (options) => t('pageTitle', { page: options?.title ?? '' }) }}
      onReady={() => {
        opensAddress = false;
        setPlaying(playerIn(navigation.getRootState()));
        onReady();
      }}
      onStateChange={(stack) => setPlaying(playerIn(stack))}
    >
      <Stack.Navigator
        screenListeners={backButtons}
        screenOptions={({ route }) => ({
          title: t(`page.${route.name}`),
          headerShown: false,
          animation: calm ? 'fade' : 'default',
          gestureEnabled: !NO_SWIPE.includes(route.name),
        })}
      >
        {Object.entries(SCREENS).map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name as keyof Routes}
            component={screen as ComponentType}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
