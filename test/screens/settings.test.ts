import { buildPost, buildSet } from '@test/builders'
import {
  expectNoText,
  expectText,
  fillField,
  getStoredData,
  openTab,
  press,
  pressInOrder,
  renderApp,
} from '@test/renderApp'
import { screen, waitFor } from '@testing-library/react-native'
import times from 'lodash/times'

const set = buildSet({ name: 'Bread' })

test.each(['Library', 'History', 'Planner', 'Tools', 'Catalog'])(
  'opens from %s and shows the version',
  async tabName => {
    await renderApp()
    await openTab(tabName)
    await press('Settings')
    expectText('Version 1.2.3')
  },
)

test('the default window applies to Echo Cut', async () => {
  await renderApp({ sets: [set] })
  await pressInOrder('Settings', 'Decrease the window', 'Back', 'Echo Cut Bread')
  expectText('Last 9 posts')
})

test('an always-keep tag is listed and can be removed', async () => {
  const device = await renderApp({ alwaysKeepTags: ['#a', '#b'] })
  await pressInOrder('Settings', /^Always keep/, 'Stop keeping #a')
  expect((await getStoredData(device)).alwaysKeepTags).toEqual(['#b'])
})

describe('capitals', () => {
  async function saveSetWithCapitals() {
    const device = await renderApp()
    await press('Create set')
    await fillField('Name', 'Trips')
    await fillField('Paste or type tags', '#SlowTravel #sea')
    await pressInOrder('Save', 'Back')
    return device
  }

  async function turnOnCapitals() {
    await press('Settings')
    await press(/^Copy with my capitals/, 'switch')
    await press('Back')
  }

  test('are not copied by default', async () => {
    const device = await saveSetWithCapitals()
    await press('Copy Trips')
    expect(device.clipboardText).toBe('#slowtravel #sea')
  })

  test('are shown and copied with the setting', async () => {
    const device = await saveSetWithCapitals()
    await turnOnCapitals()
    await pressInOrder('Echo Cut Trips', 'Copy leftover')
    expect(device.clipboardText).toBe('#SlowTravel #sea')
  })

  test('are stored beside the lowercase tags of a logged post', async () => {
    const device = await saveSetWithCapitals()
    await pressInOrder(/^Trips, /, 'Log use', 'Save')
    expect((await getStoredData(device)).posts[0]).toMatchObject({
      tags: ['#slowtravel', '#sea'],
      spellings: { '#slowtravel': '#SlowTravel' },
    })
  })
})

describe('export', () => {
  test('shows its date without claiming that a file was saved', async () => {
    await renderApp({ sets: [set] })
    await pressInOrder('Settings', /^Export a backup/)
    expect(await screen.findByText('Last export: today')).toBeOnTheScreen()
    expectNoText(/saved/i)
  })

  test('reports a failure and records no date', async () => {
    const device = await renderApp({ sets: [set] })
    device.files.shareFile = () => Promise.reject(new Error('disk full'))
    await pressInOrder('Settings', /^Export a backup/)
    expect(await screen.findByText('Couldn’t export; try again')).toBeOnTheScreen()
    expectText('No export yet')
  })

  test('warns if the backup is too large to import', async () => {
    // A control character takes 6 bytes of JSON, so these notes add up to over 100 MB.
    const note = '\u0001'.repeat(2_000)
    await renderApp({ posts: times(8_400, () => buildPost({ note })) })
    await pressInOrder('Settings', /^Export a backup/)
    expect(await screen.findByText(/^This backup is over 100 MB/)).toBeOnTheScreen()
  })

  test('shares the history as CSV', async () => {
    const device = await renderApp({ posts: [buildPost({ note: '=1+1' })] })
    await pressInOrder('Settings', /^Export history as CSV/)
    await waitFor(() =>
      expect(device.sharedFiles).toEqual([
        {
          name: 'sharpset-history-2027-01-13.csv',
          format: 'csv',
          content: expect.stringContaining(`"'=1+1"`),
        },
      ]),
    )
  })
})

describe('Erase', () => {
  async function openErase() {
    const device = await renderApp({
      sets: [set],
      settings: { echoWindow: 3 },
      alwaysKeepTags: ['#a'],
    })
    await pressInOrder('Settings', 'Erase all data')
    return device
  }

  test('needs the confirmation word', async () => {
    const device = await openErase()
    await fillField('Type ERASE to confirm', 'yes')
    await press('Erase')
    expectText('Type ERASE to go on.')
    expect((await getStoredData(device)).sets).toEqual([set])
  })

  test('takes the word in any case, and removes settings and cached exports too', async () => {
    const device = await openErase()
    await press('Export first')
    await waitFor(() => expect(device.cachedFileNames).toHaveLength(1))
    await fillField('Type ERASE to confirm', 'erase')
    await press('Erase')
    expectText('All data erased')
    expect([...device.storage.values.keys(), ...device.cachedFileNames]).toEqual([])
  })

  test('reports a failure', async () => {
    const device = await openErase()
    device.storage.rejectsSaves = true
    await fillField('Type ERASE to confirm', 'ERASE')
    await press('Erase')
    expectText('Couldn’t finish erasing; try again')
  })
})
