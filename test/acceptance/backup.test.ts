import { EMPTY_APP_DATA } from '@app/lib/models'
import { buildAppData, buildPlanEntry, buildPost, buildSet } from '@test/builders'
import {
  fillField,
  getLibraryNames,
  getStoredData,
  press,
  pressInOrder,
  renderApp,
} from '@test/renderApp'
import { screen, waitFor } from '@testing-library/react-native'

const set = buildSet({ name: 'Bread' })
const data = {
  sets: [set],
  posts: [buildPost({ setId: set.id, likes: 0 })],
  plan: [buildPlanEntry({ setIds: [set.id], note: 'By 9' })],
}

test('check 11: export, erase and Replace restore every set, post and plan entry', async () => {
  const device = await renderApp(data)
  await pressInOrder('Settings', /^Export a backup/)
  await waitFor(() => expect(device.sharedFiles).toHaveLength(1))

  await press('Erase all data')
  await fillField('Type ERASE to confirm', 'ERASE')
  await press('Erase')
  expect(await getStoredData(device)).toEqual(EMPTY_APP_DATA)

  device.offerFile(device.sharedFiles[0].content)
  await pressInOrder('Import a backup', 'Choose a file')
  await press(/^Replace/, 'radio')
  await press('Replace my data')

  expect(getLibraryNames()).toEqual(['Bread'])
  expect(await getStoredData(device)).toMatchObject(data)
})

test('check 12: a file whose tags field is a number is rejected by name', async () => {
  const device = await renderApp(data)
  device.offerFile(JSON.stringify({ sets: [{ tags: 5 }] }))
  await pressInOrder('Settings', /^Import a backup/, 'Choose a file')

  expect(await screen.findByText('sets[0].tags must be a list of tags.')).toBeOnTheScreen()
  expect(await getStoredData(device)).toEqual(buildAppData(data))
})
