import AsyncStorage from '@react-native-async-storage/async-storage';
import Constants from 'expo-constants';
import { getRandomValues, randomUUID } from 'expo-crypto';
import {
  impactAsync,
  ImpactFeedbackStyle,
  notificationAsync,
  NotificationFeedbackType,
  selectionAsync,
} from 'expo-haptics';

import { getElement } from '@/src/project/getElement';

import type { CommonServices } from '../services';

/** The services that Expo's own modules provide, in the app and in the plugin alike. */
export function createDeviceServices(): Pick<
  CommonServices,
  'appVersion' | 'haptics' | 'random' | 'storage'
> {
  return {
    appVersion: Constants.expoConfig?.version ?? 'unknown',
    haptics: {
      playSelection: () => void selectionAsync(),
      playImpact: () => void impactAsync(ImpactFeedbackStyle.Light),
      playWarning: () => void notificationAsync(NotificationFeedbackType.Warning),
    },
    random: {
      createId: randomUUID,
      createSeed: () => getElement(getRandomValues(new Uint32Array(1)), 0),
    },
    storage: AsyncStorage,
  };
}
