// Installs crypto.getRandomValues, which uuid needs. In Expo Go it uses the built-in ExpoCrypto.
import 'react-native-get-random-values'

import { setStringAsync } from 'expo-clipboard'
import { notificationAsync, NotificationFeedbackType, selectionAsync } from 'expo-haptics'
import { getCalendars } from 'expo-localization'
import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import noop from 'lodash/noop'
import { v4 as createUuid } from 'uuid'
import appConfig from '../../app.json'
import { expoFiles } from './expoFiles'
import { expoStorage } from './expoStorage'
import type { Device } from './types'

/** expo-localization counts weekdays from Sunday as 1. */
const EXPO_MONDAY = 2

/** Creates the phone's Device. The splash screen stays until `hideSplashScreen` is called. */
export function createExpoDevice(): Device {
  void preventAutoHideAsync()
  return {
    storage: expoStorage,
    files: expoFiles,
    appVersion: appConfig.expo.version,
    async writeClipboard(text) {
      if (!(await setStringAsync(text))) throw new Error('setStringAsync resolved to false')
    },
    playHaptic(kind) {
      const feedback =
        kind === 'success' ? notificationAsync(NotificationFeedbackType.Success) : selectionAsync()
      // A phone without a haptic engine may reject.
      feedback.catch(noop)
    },
    getFirstWeekday: () => (getCalendars()[0].firstWeekday ?? EXPO_MONDAY) - 1,
    uses24HourClock: () => getCalendars()[0].uses24hourClock ?? true,
    getCurrentTime: () => new Date(),
    createId: () => createUuid(),
    hideSplashScreen: hide,
  }
}
