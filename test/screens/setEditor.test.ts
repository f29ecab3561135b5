import { buildSet, buildTags } from '@test/builders'
import {
  expectNoText,
  expectText,
  fillField,
  getShownTags,
  getStoredData,
  press,
  pressInOrder,
  renderApp,
  restartApp,
} from '@test/renderApp'
import { act, fireEvent, screen } from '@testing-library/react-native'
import times from 'lodash/times'

async function openNewSet(data) {
  const device = await renderApp(data)
  await press('New set')
  return device
}

async function openExistingSet(tags) {
  const device = await renderApp({ sets: [buildSet({ name: 'Bread', tags })] })
  await pressInOrder(/^Bread, /, 'Edit')
  return device
}

async function cleanText(text) {
  await fillField('Paste or type tags', text)
  await press('Clean')
}

test('a saved set opens in Set Detail and survives a restart', async () => {
  const device = await openNewSet()
  await fillField('Name', ' Bread ')
  await fillField('Notes', 'For loaves')
  await cleanText('#rye #levain')
  await press('Save')
  expect(screen.getByRole('heading', { name: 'Bread' })).toBeOnTheScreen()

  await restartApp(device)
  await press(/^Bread, /)
  expect(getShownTags()).toEqual(['#rye', '#levain'])
  expectText('For loaves')
})

test('Clean appends, and counts a tag already in the set as a duplicate', async () => {
  await openExistingSet(['#a'])
  await cleanText('#A #b')
  expect(getShownTags()).toEqual(['#a', '#b'])
  expectText('Added 1, removed 1 duplicate, 0 invalid')
})

test('the density hint follows the tag count', async () => {
  await openNewSet()
  await cleanText('#a #b')
  expectText('2 · advisory only; platform limits vary')
})

test('an invalid token is listed with its reason', async () => {
  await openNewSet()
  await cleanText('2027')
  expectText('Only digits')
})

test('a correction adds the corrected tag', async () => {
  await openNewSet()
  await cleanText('#road-trip')
  await press('Use #roadtrip')
  expect(getShownTags()).toEqual(['#roadtrip'])
})

test('"Keep only #tags" removes the words of a caption', async () => {
  await openExistingSet(['#fresh'])
  await cleanText('Fresh loaf today #rye')
  await press('Keep only #tags')
  expect(getShownTags()).toEqual(['#fresh', '#rye'])
})

test('tags past 200 stay in the paste box', async () => {
  await openExistingSet(buildTags(199))
  await cleanText('#fits #Second #third')
  expect(screen.getByLabelText('Paste or type tags')).toHaveDisplayValue('#Second #third')
  expectText('A set holds up to 200 tags. 2 tags stayed in the box.')
})

test('text past the paste limit is refused and kept', async () => {
  const text = '#a '.repeat(33_334)
  await openNewSet()
  await cleanText(text)
  expectText(/more than 100,000 characters/)
  expect(screen.getByLabelText('Paste or type tags').props.value).toHaveLength(text.length)
})

test('Save cleans the text still in the paste box', async () => {
  const device = await openExistingSet(['#a'])
  await fillField('Paste or type tags', '#b')
  await press('Save')
  expect((await getStoredData(device)).sets[0].tags).toEqual(['#a', '#b'])
})

test('Save stays open if the paste box has an invalid token', async () => {
  const device = await openExistingSet(['#a'])
  await fillField('Paste or type tags', '#b 123')
  await press('Save')
  expectText('Added 1, removed 0 duplicates, 1 invalid')
  expect((await getStoredData(device)).sets[0].tags).toEqual(['#a'])
})

test.each([
  ['Name', '', 'Give the set a name.'],
  ['Name', 'BREAD', 'Another set already has this name.'],
  ['Name', 'a'.repeat(61), 'A name can have up to 60 characters.'],
  ['Notes', 'a'.repeat(2_001), 'Use up to 2,000 characters. This has 2,001.'],
])('Save refuses a bad %s (case %#)', async (label, text, expectedMessage) => {
  const device = await openNewSet({ sets: [buildSet({ name: 'Bread' })] })
  await fillField('Name', 'Valid')
  await fillField(label, text)
  await press('Save')
  expectText(expectedMessage)
  expect((await getStoredData(device)).sets).toHaveLength(1)
})

test('a double tap on Save creates one set', async () => {
  const device = await openNewSet()
  await fillField('Name', 'Bread')
  const { onClick } = screen.getByRole('button', { name: 'Save' }).props
  await act(async () => times(2, () => onClick({ nativeEvent: {} })))
  expect((await getStoredData(device)).sets).toHaveLength(1)
})

test('a deleted tag leaves the saved set', async () => {
  const device = await openExistingSet(['#a', '#b'])
  await pressInOrder('Delete #a', 'Save')
  expect((await getStoredData(device)).sets[0].tags).toEqual(['#b'])
})

test('Undo returns a deleted tag to its index', async () => {
  await openExistingSet(['#a', '#b', '#c'])
  await pressInOrder('Delete #b', 'Undo')
  expect(getShownTags()).toEqual(['#a', '#b', '#c'])
})

test('Undo is no longer offered once the Editor has closed', async () => {
  await openExistingSet(['#a', '#b'])
  await pressInOrder('Delete #a', 'Save')
  expectNoText('Undo')
})

test('an accessibility action reorders a tag', async () => {
  await openExistingSet(['#a', '#b'])
  await fireEvent(screen.getByLabelText('Reorder #a'), 'accessibilityAction', {
    nativeEvent: { actionName: 'moveDown' },
  })
  expect(getShownTags()).toEqual(['#b', '#a'])
})

test('Close without changes asks nothing', async () => {
  await openExistingSet(['#a'])
  await press('Close')
  expectNoText('Discard changes?')
  expectNoText('Edit set')
})

test('"Keep editing" keeps the typed text', async () => {
  await openNewSet()
  await fillField('Name', 'Draft')
  await pressInOrder('Close', 'Keep editing')
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Draft')
})

test('"Discard" leaves the set as it was', async () => {
  await openExistingSet(['#a', '#b'])
  await pressInOrder('Delete #a', 'Close', 'Discard')
  expect(getShownTags()).toEqual(['#a', '#b'])
})
