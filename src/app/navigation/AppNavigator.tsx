import {
  DefaultTheme,
  NavigationContainer,
  useNavigationContainerRef,
} from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useState, type ComponentType, type ReactNode } from 'react';
import { lockGrownUps } from '@/services/accounts';
import { players } from '@/services/players';
import { palette, useCalmMotion } from '@/ui';
import { useFollowedPupil } from '../useFollowedPupil';
import { adultRoutes } from './adultRoutes';
import { pupilRoutes } from './pupilRoutes';
import { openingPlace, playerIn, type Routes } from './routes';
import { useLongAbsence } from './useLongAbsence';

const Stack = createNativeStackNavigator<Routes>();
const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, background: palette.page } };
const SCREENS: Record<keyof Routes, unknown> = { ...pupilRoutes, ...adultRoutes };

// These ask before they are left, so a swipe must not close them.
const NO_SWIPE = ['Game', 'Challenge', 'AddPupils', 'TaskEditor'];

export function AppNavigator({ onReady }: { onReady: () => void }): ReactNode {
  const navigation = useNavigationContainerRef<Routes>();
  const [opening] = useState(() => ({ routes: [openingPlace()] }));
  const calm = useCalmMotion();
  const [playing, setPlaying] = useState(playerIn(opening));
  useFollowedPupil(playing);

  // Whoever picks the device up may not be the one who put it down.
  useLongAbsence(() => {
    lockGrownUps();
    if (playing && players.getState().length > 1)
      navigation.reset({ routes: [{ name: 'Picker' }] });
  });

  return (
    <NavigationContainer
      ref={navigation}
      theme={THEME}
      initialState={opening}
      documentTitle={{ enabled: false }}
      onReady={onReady}
      onStateChange={(stack) => setPlaying(playerIn(stack))}
    >
      <Stack.Navigator screenOptions={{ headerShown: false, animation: calm ? 'fade' : 'default' }}>
        {Object.entries(SCREENS).map(([name, screen]) => (
          <Stack.Screen
            key={name}
            name={name as keyof Routes}
            component={screen as ComponentType}
            options={{ gestureEnabled: !NO_SWIPE.includes(name) }}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
