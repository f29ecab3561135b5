import { buildAppData, buildSet, getTimestamp } from '@test/builders'
import {
  expectNoText,
  expectText,
  getLabels,
  getLibraryNames,
  press,
  pressInOrder,
  renderApp,
} from '@test/renderApp'
import { screen, waitFor } from '@testing-library/react-native'
import times from 'lodash/times'

const localSet = buildSet({ name: 'Local' })
const backupText = JSON.stringify({
  schemaVersion: 1,
  exportedAt: getTimestamp(),
  ...buildAppData({ sets: [buildSet({ name: 'Incoming' })] }),
})

async function openImport(sets = [localSet]) {
  const device = await renderApp({ sets })
  await pressInOrder('Settings', /^Import a backup/)
  return device
}

async function previewBackup(sets) {
  const device = await openImport(sets)
  device.offerFile(backupText)
  await press('Choose a file')
  await screen.findByText('What will change')
  return device
}

test('the preview preselects Merge and changes nothing yet', async () => {
  const device = await previewBackup()
  expect(screen.getByRole('radio', { name: /^Merge/ })).toBeChecked()
  expect(device.storage.getWrites()).toEqual([])
})

test.each([
  [/^Merge/, 'Sets: 1 added, 0 updated, 0 removed'],
  [/^Replace/, 'Sets: 1 added, 0 updated, 1 removed'],
])('the preview counts the changes of %s', async (name, expectedLabel) => {
  await previewBackup()
  await press(name, 'radio')
  expect(getLabels(/^Sets/, 'group')).toEqual([expectedLabel])
})

test('Merge keeps the local sets', async () => {
  await previewBackup()
  await press('Merge into my data')
  expect(getLibraryNames()).toEqual(['Local', 'Incoming'])
})

test('Replace offers an export of the current data first', async () => {
  const device = await previewBackup()
  await press(/^Replace/, 'radio')
  await press('Export first')
  await waitFor(() => expect(device.sharedFiles[0].content).toContain('"Local"'))
})

test('a Merge past a limit is disabled and names it', async () => {
  await previewBackup(times(1_000, () => buildSet()))
  expectText(/The limit is 1,000/)
  expect(screen.getByRole('button', { name: 'Merge into my data' })).toBeDisabled()
})

test('a file over 100 MB is refused without being read', async () => {
  const device = await openImport()
  device.nextPickedFile = { name: 'huge.json', byteCount: 100_000_001, readBytes: jest.fn() }
  await press('Choose a file')
  expectText('The file is over the limit of 100 MB.')
  expect(device.nextPickedFile.readBytes).not.toHaveBeenCalled()
})

test('an unreadable file gets a message', async () => {
  const device = await openImport()
  device.nextPickedFile = {
    name: 'a.json',
    byteCount: 1,
    readBytes: () => Promise.reject(new Error('denied')),
  }
  await press('Choose a file')
  expectText(/couldn’t be opened/)
})

test('a cancelled picker shows no error', async () => {
  await openImport()
  await press('Choose a file')
  expectText('Choose a backup')
  expectNoText(/^Not imported/)
})
