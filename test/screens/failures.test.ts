import { buildPost, buildSet } from '@test/builders'
import {
  changeAppState,
  expectNoText,
  expectText,
  fillField,
  getLibraryNames,
  getStoredData,
  openTab,
  press,
  pressInOrder,
  renderApp,
  startApp,
} from '@test/renderApp'
import { createSeededDevice } from '@test/storeHelpers'
import { screen } from '@testing-library/react-native'

const set = buildSet({ name: 'Bread' })

describe('a failed save', () => {
  async function duplicateWithFailure() {
    const device = await renderApp({ sets: [set] })
    device.storage.rejectsSaves = true
    await pressInOrder('More actions for Bread', 'Duplicate')
    return device
  }

  test('shows the message and keeps the edit in memory', async () => {
    await duplicateWithFailure()
    expectText("Couldn't save; try again")
    expect(getLibraryNames()).toEqual(['Bread copy', 'Bread'])
  })

  test('keeps the message while retries fail', async () => {
    await duplicateWithFailure()
    await press('Retry')
    expectText("Couldn't save; try again")
  })

  test.each([
    ['Retry', () => press('Retry')],
    ['the next edit', () => pressInOrder('More actions for Bread', 'Pin')],
    ['leaving the foreground', () => changeAppState('background')],
  ])('is repaired by %s', async (_description, retry) => {
    const device = await duplicateWithFailure()
    device.storage.rejectsSaves = false
    await retry()
    expectNoText("Couldn't save; try again")
    expect((await getStoredData(device)).sets).toHaveLength(2)
  })
})

test('an edit is shown while its write is still pending', async () => {
  const device = await renderApp({ sets: [set] })
  device.storage.pause()
  await pressInOrder('More actions for Bread', 'Duplicate')
  expect(getLibraryNames()).toEqual(['Bread copy', 'Bread'])
})

describe('a failed load', () => {
  async function startWithValue(key, json) {
    const device = await createSeededDevice({ sets: [set], posts: [buildPost()] })
    device.storage.values.set(key, json)
    return startApp(device)
  }

  test('writes nothing, and Retry opens the library once it is readable', async () => {
    const device = await createSeededDevice({ sets: [set] })
    device.storage.rejectsLoads = true
    await startApp(device)
    expectText('Couldn’t open your library')

    device.storage.rejectsLoads = false
    await press('Retry')
    expect(getLibraryNames()).toEqual(['Bread'])
    expect(device.storage.getWrites()).toEqual([])
  })

  test('asks for an update if the format is newer', async () => {
    await startWithValue('sharpset/manifest', '{"version":2}')
    expectText(/Update the app/)
  })

  test('exports what can be read', async () => {
    const device = await startWithValue('sharpset/posts/0/0/0', '{')
    await press('Export what can be read')
    await screen.findByText('1 set and 0 posts could be read')
    expect(JSON.parse(device.sharedFiles[0].content).sets).toEqual([set])
  })

  test('starts empty after a confirmed erase', async () => {
    await startWithValue('sharpset/posts/0/0/0', '{')
    await press('Erase all data')
    await fillField('Type ERASE to confirm', 'ERASE')
    await press('Erase')
    expectText('No sets yet')
  })
})

test('a crashed screen offers a way back to the data', async () => {
  const device = await renderApp({ sets: [set] })
  jest.mocked(console.error).mockImplementation(() => {})
  device.getFirstWeekday = () => {
    throw new Error('Injected render failure')
  }
  await openTab('Planner')
  expectText('Something went wrong')
  await press('Try again')
  expect(getLibraryNames()).toEqual(['Bread'])
})
