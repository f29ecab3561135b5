import { buildSet } from '@test/builders'
import {
  expectText,
  getLabels,
  getStoredData,
  openTab,
  press,
  pressInOrder,
  renderApp,
} from '@test/renderApp'
import { screen } from '@testing-library/react-native'

const sets = [
  buildSet({ name: 'First', tags: ['#a', '#b'] }),
  buildSet({ name: 'Second', tags: ['#b', '#c'] }),
]

test('check 6: Compare shows the shared tag and the Jaccard percentage', async () => {
  await renderApp({ sets })
  await openTab('Tools')
  await pressInOrder(/^Compare/, 'Choose set A')
  await press(/^First/, 'radio')
  await press('Choose set B')
  await press(/^Second/, 'radio')

  expect(getLabels(/: #/, 'group')).toEqual(['Only in A: #a', 'Shared: #b', 'Only in B: #c'])
  expectText('33%')
})

test('check 7: a saved Blend is a new set without repeats', async () => {
  const device = await renderApp({ sets })
  await openTab('Tools')
  await pressInOrder(/^Blend/, 'Choose sets')
  await press(/^First/, 'checkbox')
  await press(/^Second/, 'checkbox')
  await pressInOrder('Done (2)', 'Save as new set', 'Save')

  expect((await getStoredData(device)).sets[2]).toMatchObject({
    name: 'First + Second',
    tags: ['#a', '#b', '#c'],
  })
})

test('check 8: the scan reports a set as a subset of a larger one', async () => {
  await renderApp({
    sets: [
      buildSet({ name: 'Small', tags: ['#a', '#b'] }),
      buildSet({ name: 'Large', tags: ['#a', '#b', '#c'] }),
    ],
  })
  await openTab('Tools')
  await press(/^Redundancy scan/)

  expect(await screen.findByText('is a subset of')).toBeOnTheScreen()
  expect(getLabels(/^Open /)).toEqual(['Open Small', 'Open Large'])
})
