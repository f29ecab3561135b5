import { buildSet, buildTags } from '@test/builders'
import {
  expectText,
  fillField,
  getShownTags,
  getStoredData,
  openTab,
  press,
  renderApp,
} from '@test/renderApp'
import { screen } from '@testing-library/react-native'

async function openTravel(tags) {
  const device = await renderApp({ sets: tags ? [buildSet({ name: 'Trips', tags })] : [] })
  await openTab('Catalog')
  await press(/^Travel/)
  return device
}

async function chooseTrips() {
  await press(/^Choose a set/)
  await press(/^Trips/, 'radio')
}

test('the first tapped tag asks for a set, which then stays chosen', async () => {
  const device = await openTravel([])
  await press('#roadtrip', 'checkbox')
  await press(/^Trips/, 'radio')
  await openTab('Library')
  await openTab('Catalog')
  await press('#citybreak', 'checkbox')
  expect((await getStoredData(device)).sets[0].tags).toEqual(['#roadtrip', '#citybreak'])
})

test('tags already in the set are marked', async () => {
  await openTravel(['#roadtrip'])
  await chooseTrips()
  expect(screen.getAllByRole('checkbox', { checked: true })).toEqual([
    screen.getByRole('checkbox', { name: '#roadtrip' }),
  ])
})

test('Undo takes an added tag out again', async () => {
  const device = await openTravel(['#a'])
  await chooseTrips()
  await press('#roadtrip', 'checkbox')
  await press('Undo')
  expect((await getStoredData(device)).sets[0].tags).toEqual(['#a'])
})

test('a full set takes no tag and says so', async () => {
  const device = await openTravel(buildTags(200))
  await chooseTrips()
  await press('#roadtrip', 'checkbox')
  expect(screen.getAllByText('This set is full: it holds up to 200 tags.')).not.toEqual([])
  expect((await getStoredData(device)).sets[0].tags).toHaveLength(200)
})

test('an empty library offers a new set with the tapped tag', async () => {
  await openTravel(null)
  await press('#roadtrip', 'checkbox')
  await press('Create set')
  expect(getShownTags()).toEqual(['#roadtrip'])
})

test('a caution tag is shown but cannot be added', async () => {
  await openTravel([])
  expectText('#followforfollow')
  expect(screen.queryByRole('checkbox', { name: '#followforfollow' })).toBeNull()
})

test('a search shows only the matching tags', async () => {
  await openTravel([])
  await fillField('Search the catalog', 'sourdough')
  expect(getShownTags()).toEqual(['#sourdough'])
})
