import { buildSet } from '@test/builders'
import { FakeDevice } from '@test/FakeDevice'
import {
  expectNoText,
  expectText,
  fillField,
  press,
  pressInOrder,
  renderApp,
} from '@test/renderApp'
import { waitForCommits } from '@test/storeHelpers'
import { act, fireEvent, render, screen } from '@testing-library/react-native'
import { createElement } from 'react'
import { AccessibilityInfo, DeviceEventEmitter, Platform } from 'react-native'
import { App } from '../../App'

const set = buildSet({ name: 'Bread' })

/** Android's back button, or the native stack's report of an iOS back swipe that it held back. */
async function navigateBack() {
  if (Platform.OS === 'android')
    return act(async () => DeviceEventEmitter.emit('hardwareBackPress'))
  const topScreen = screen.container.queryAll(element => element.props.preventNativeDismiss).at(-1)
  await fireEvent(topScreen, 'nativeDismissCancelled', { nativeEvent: { dismissCount: 1 } })
}

test('the splash screen stays until the data has loaded', async () => {
  const device = new FakeDevice()
  const resume = device.storage.pause()
  await render(createElement(App, { device }))
  await act(waitForCommits)
  expect(device.hideSplashScreen).not.toHaveBeenCalled()
  resume()
  await screen.findByText('No sets yet')
  expect(device.hideSplashScreen).toHaveBeenCalled()
})

test('a toast is announced', async () => {
  await renderApp({ sets: [set] })
  await press('Copy Bread')
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('3 tags copied')
})

test('the Clean summary is announced', async () => {
  await renderApp()
  await press('Create set')
  await fillField('Paste or type tags', '#a')
  await press('Clean')
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith(
    'Added 1, removed 0 duplicates, 0 invalid',
  )
})

test('a sheet hides the screen behind it from screen readers', async () => {
  await renderApp({ sets: [set] })
  await press('More actions for Bread')
  expect(screen.queryByRole('button', { name: 'Settings' })).toBeNull()
})

test('a copy plays haptic feedback', async () => {
  const device = await renderApp({ sets: [set] })
  await press('Copy Bread')
  expect(device.playHaptic).toHaveBeenCalledWith('success')
})

test('text scales to at most 1.5', async () => {
  await renderApp()
  expect(screen.getByText('No sets yet')).toHaveProp('maxFontSizeMultiplier', 1.5)
})

test.each([
  ['Tags posted', 'autoCorrect', false],
  ['Tags posted', 'autoCapitalize', 'none'],
  ['Likes', 'inputMode', 'numeric'],
  ['Likes', 'returnKeyType', 'next'],
])('the %s field sets %s to %s', async (label, propName, expectedValue) => {
  await renderApp({ sets: [set] })
  await pressInOrder(/^Bread, /, 'Log use')
  expect(screen.getByLabelText(label)).toHaveProp(propName, expectedValue)
})

test('a system back navigation asks before it discards a form', async () => {
  await renderApp()
  await press('Create set')
  await fillField('Name', 'Draft')
  await navigateBack()
  expectText('Discard changes?')
})

test('changing one set renders only its row', async () => {
  await renderApp({ sets: [set, buildSet(), buildSet()] })
  // Each render of a row creates new element props for its summary button.
  const getRowProps = () =>
    screen.getAllByLabelText(/ tags, /, { includeHiddenElements: true }).map(row => row.props)
  const propsBefore = getRowProps()
  await pressInOrder('More actions for Bread', 'Favorite')
  expect(getRowProps().map((props, index) => props !== propsBefore[index])).toEqual([
    true,
    false,
    false,
  ])
})

if (Platform.OS === 'android') {
  test('the back button closes a sheet before it leaves the screen', async () => {
    await renderApp({ sets: [set] })
    await pressInOrder(/^Bread, /, 'Delete')
    await navigateBack()
    expectNoText('Delete set')
    expectText('Recent uses')
  })
}
