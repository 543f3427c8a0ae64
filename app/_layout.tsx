import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';

import { RootStack } from '@/src/navigation/RootStack';

export const unstable_settings = { anchor: 'index' };

export default function RootLayout() {
  useEffect(() => hideSplashScreen(), []);
  return <RootStack />;
}
