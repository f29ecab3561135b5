import { setStringAsync } from 'expo-clipboard'
import { notificationAsync } from 'expo-haptics'
import { getCalendars } from 'expo-localization'
import { hide, preventAutoHideAsync } from 'expo-splash-screen'
import { createExpoDevice } from '../expoDevice'

jest.mock('@react-native-async-storage/async-storage', () =>
  jest.requireActual('@react-native-async-storage/async-storage/jest/async-storage-mock'),
)
jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }))
jest.mock('expo-haptics', () => ({
  notificationAsync: jest.fn(),
  NotificationFeedbackType: { Success: 'success' },
}))
jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }))
jest.mock('expo-splash-screen', () => ({ hide: jest.fn(), preventAutoHideAsync: jest.fn() }))

const device = createExpoDevice()

test('storage loads what it saved', async () => {
  await device.storage.save('key', '{}')
  expect(await device.storage.load('key')).toBe('{}')
})

test('storage loads null after a clear', async () => {
  await device.storage.save('key', '{}')
  await device.storage.clear()
  expect(await device.storage.load('key')).toBeNull()
})

test('writeClipboard passes its text on', async () => {
  setStringAsync.mockResolvedValue(true)
  await device.writeClipboard('#a')
  expect(setStringAsync).toHaveBeenLastCalledWith('#a')
})

test('writeClipboard rejects if the platform reports no write', async () => {
  setStringAsync.mockResolvedValue(false)
  await expect(device.writeClipboard('#a')).rejects.toThrow('false')
})

test('playHaptic handles a rejection', () => {
  const feedback = { catch: jest.fn() }
  notificationAsync.mockReturnValue(feedback)
  device.playHaptic('success')
  expect(feedback.catch).toHaveBeenCalled()
})

test.each([
  [1, 0],
  [2, 1],
  [7, 6],
  [null, 1],
])("the platform's first weekday %s is weekday %i", (firstWeekday, expectedWeekday) => {
  getCalendars.mockReturnValue([{ firstWeekday }])
  expect(device.getFirstWeekday()).toBe(expectedWeekday)
})

test('createId returns distinct UUIDs', () => {
  const id = device.createId()
  expect(id).toMatch(/^[\da-f-]{36}$/)
  expect(device.createId()).not.toBe(id)
})

test('the splash screen stays until it is hidden', () => {
  expect(preventAutoHideAsync).toHaveBeenCalled()
  expect(hide).not.toHaveBeenCalled()
  device.hideSplashScreen()
  expect(hide).toHaveBeenCalled()
})
