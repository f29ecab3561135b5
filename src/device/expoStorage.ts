import AsyncStorage from '@react-native-async-storage/async-storage'
import type { Storage } from './types'

export const expoStorage: Storage = {
  load: key => AsyncStorage.getItem(key),
  save: (key, json) => AsyncStorage.setItem(key, json),
  clear: () => AsyncStorage.clear(),
}
