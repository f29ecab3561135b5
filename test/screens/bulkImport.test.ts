import { buildSet } from '@test/builders'
import {
  expectText,
  fillField,
  getLibraryNames,
  getStoredData,
  press,
  pressInOrder,
  renderApp,
} from '@test/renderApp'
import { screen } from '@testing-library/react-native'
import times from 'lodash/times'

const NOTES = 'My tags\n\nBirds:\n#wren #2027\n\nTea: #oolong'

async function previewNotes(sets = []) {
  const device = await renderApp({ sets })
  await pressInOrder('Settings', /^Bring in sets/)
  await fillField('Paste your notes', NOTES)
  await press('Find sets')
  await screen.findByText('2 sets found')
  return device
}

async function chooseFile(content) {
  const device = await renderApp()
  device.offerFile(content)
  await pressInOrder('Bring in sets from notes', /^Choose a file/)
  return device
}

test('a file of 40 sets is saved from the empty Library in three presses', async () => {
  const device = await chooseFile(
    `Name,Tags\n${times(40, index => `Set ${index},#tag${index}`).join('\n')}`,
  )
  await press('Save 40 sets')
  expect((await getStoredData(device)).sets).toHaveLength(40)
})

test('opens from the Editor of a new set', async () => {
  await renderApp()
  await pressInOrder('Create set', 'Bring in sets from notes')
  expect(screen.getByLabelText('Paste your notes')).toBeOnTheScreen()
})

test('the preview shows invalid tokens, name clashes and unused lines', async () => {
  await previewNotes([buildSet({ name: 'tea' })])
  expectText('Only digits')
  expectText('The name “Tea” is taken')
  expectText('My tags')
})

test('a skipped set is not saved', async () => {
  await previewNotes()
  await press('Bring in Tea', 'checkbox')
  await press('Save 1 set')
  expect(getLibraryNames()).toEqual(['Birds'])
})

test('a renamed set is saved under its new name', async () => {
  await previewNotes()
  await press('Rename Tea')
  await fillField('Name', 'Oolong')
  await pressInOrder('Rename', 'Save 2 sets')
  expect(getLibraryNames()).toEqual(['Birds', 'Oolong'])
})

test('a rename to the name of another found set is refused', async () => {
  await previewNotes()
  await press('Rename Tea')
  await fillField('Name', 'birds')
  await press('Rename')
  expectText('Another set already has this name.')
})

test('more sets than fit cannot be saved', async () => {
  await previewNotes(times(999, () => buildSet()))
  expectText('The library holds up to 1,000 sets. Skip 1 to save the rest.')
  expect(screen.getByRole('button', { name: 'Save 2 sets' })).toBeDisabled()
})

test.each([
  ['in Latin-1', Buffer.from('Café: #thé', 'latin1'), /not UTF-8/],
  ['in UTF-16', Buffer.from('\uFEFFTea: #oolong', 'utf16le'), /not UTF-8/],
  ['without sets', 'Buy flour.', /^No sets found/],
  ['over 5 MB', Buffer.alloc(5_000_001), /limit of 5 MB/],
])('a file %s gets a message', async (_description, content, expectedMessage) => {
  await chooseFile(content)
  expect(await screen.findByText(expectedMessage)).toBeOnTheScreen()
})
