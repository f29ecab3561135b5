import { act, fireEvent, render, screen } from '@testing-library/react-native'
import sortBy from 'lodash/sortBy'
import { AppState, StyleSheet } from 'react-native'
import { App } from '../App'
import { FakeDevice } from './FakeDevice'
import { FakeStorage } from './FakeStorage'
import { createSeededDevice, loadStoredData, waitForCommits } from './storeHelpers'

type Name = string | RegExp

/** Renders the real app on `device` and waits for its first screen. */
export async function startApp(device: FakeDevice) {
  await render(<App device={device} />)
  await screen.findByRole('heading', { name: 'sharpset' })
  return device
}

/** Renders the real app with `data`, a partial AppData, in its storage. Returns the device. */
export async function renderApp(data?: object) {
  return startApp(data ? await createSeededDevice(data) : new FakeDevice())
}

export async function restartApp(device: FakeDevice) {
  await act(waitForCommits)
  await screen.unmount()
  device.storage = new FakeStorage(device.storage.values)
  await startApp(device)
}

export async function getStoredData(device: FakeDevice) {
  await act(waitForCommits)
  return loadStoredData(device.storage)
}

/** Presses the last match: a sheet or dialog comes after the screen that it covers. */
export async function press(name: Name, role = 'button') {
  const controls = await screen.findAllByRole(role, { name })
  await fireEvent.press(controls.at(-1)!)
  await act(waitForCommits)
}

export async function pressInOrder(...names: Name[]) {
  for (const name of names) await press(name)
}

export async function openTab(name: string) {
  await press(name, 'tab')
}

export async function fillField(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text)
  await act(waitForCommits)
}

/** FlashList recycles rows and positions them absolutely, so tree order is not screen order. */
function getRowOffset(element): number {
  const { position, top } = StyleSheet.flatten(element.props.style) ?? {}
  if (position === 'absolute' && top !== undefined) return top
  return element.parent ? getRowOffset(element.parent) : -1
}

/** Returns the matching spoken labels of the visible elements with `role`, in screen order. */
export function getLabels(pattern: RegExp, role = 'button') {
  return sortBy(screen.queryAllByRole(role), getRowOffset)
    .map(element => element.props.accessibilityLabel ?? element.props['aria-label'] ?? '')
    .filter(label => pattern.test(label))
}

/** Returns the visible texts that are exactly one tag, in screen order. */
export function getShownTags() {
  return sortBy(screen.queryAllByText(/^#\S+$/), getRowOffset).map(
    element => element.props.children,
  )
}

/** Returns the names of the Library's rows, in order. */
export function getLibraryNames() {
  return getLabels(/^More actions for /).map(label => label.replace('More actions for ', ''))
}

export function expectText(text: Name) {
  expect(screen.getByText(text)).toBeOnTheScreen()
}

export function expectNoText(text: Name) {
  expect(screen.queryByText(text)).not.toBeOnTheScreen()
}

/** Notifies the listeners that the app registered with React Native's AppState mock. */
export async function changeAppState(state: 'active' | 'background') {
  const { calls, results } = jest.mocked(AppState.addEventListener).mock
  const activeCalls = calls.filter(
    (_call, index) => results[index].value.remove.mock.calls.length === 0,
  )
  await act(async () => {
    for (const [, listener] of activeCalls) listener(state)
    await waitForCommits()
  })
}
