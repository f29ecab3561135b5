import { buildPost, buildSet, buildTags, getTimestamp } from '@test/builders'
import {
  expectNoText,
  expectText,
  fillField,
  getStoredData,
  press,
  pressInOrder,
  renderApp,
  restartApp,
} from '@test/renderApp'
import { act, fireEvent, screen } from '@testing-library/react-native'
import times from 'lodash/times'

const bread = buildSet({ name: 'Bread', tags: ['#rye', '#levain'] })
const tea = buildSet({ name: 'Tea', tags: ['#tea'] })

async function openLogUse(data = {}) {
  const device = await renderApp({ sets: [bread, tea], ...data })
  await pressInOrder(/^Bread, /, 'Log use')
  return device
}

async function savePost(device) {
  await press('Save')
  return (await getStoredData(device)).posts.at(-1)
}

async function chooseSet(name) {
  await press(/^Set: /)
  await press(name, 'radio')
}

test('every field is stored, with a blank as null and 0 as a value', async () => {
  const device = await openLogUse()
  const texts = {
    Platform: ' Instagram ',
    'Caption length': '120',
    Likes: '1,280',
    Comments: '0',
    Reach: '9000',
    Note: 'Good light',
  }
  for (const [label, text] of Object.entries(texts)) await fillField(label, text)
  expect(await savePost(device)).toMatchObject({
    postedAt: getTimestamp(),
    setId: bread.id,
    tags: bread.tags,
    platform: 'Instagram',
    captionLength: 120,
    likes: 1_280,
    comments: 0,
    saves: null,
    reach: 9_000,
    note: 'Good light',
  })
})

test.each([
  ['Likes', '1.2k', 'Use a whole number, like 1200.'],
  ['Reach', '-1', 'Use 0 or more.'],
  ['Platform', 'a'.repeat(61), 'Use up to 60 characters. This has 61.'],
  ['Note', 'a'.repeat(2_001), 'Use up to 2,000 characters. This has 2,001.'],
  ['Tags posted', '#ok #123', 'Fix or remove “#123”: only digits.'],
  ['Tags posted', buildTags(201).join(' '), 'A post can have up to 200 tags. This has 201.'],
])('a bad %s is refused (case %#)', async (label, text, expectedMessage) => {
  const device = await openLogUse()
  await fillField(label, text)
  expect(await savePost(device)).toBeUndefined()
  expectText(expectedMessage)
})

test('a post past 50,000 is refused with the limit', async () => {
  await openLogUse({ posts: times(50_000, () => buildPost()) })
  await press('Save')
  expectText(/holds up to 50,000 posts/)
  expectText('Log post')
})

test('the date picker keeps the time of day', async () => {
  const device = await openLogUse()
  await press('Date: Today')
  await press('Tuesday 5 January', 'radio')
  expect((await savePost(device)).postedAt).toBe(new Date(2027, 0, 5, 12).toISOString())
})

test('the time picker keeps the date', async () => {
  const device = await openLogUse()
  await pressInOrder('Time: 12:00', 'Type the time')
  await fireEvent.changeText(screen.getByDisplayValue('00'), '45')
  await press('Set time')
  expect((await savePost(device)).postedAt).toBe(new Date(2027, 0, 13, 12, 45).toISOString())
})

test('hour 24 is the start of the same date', async () => {
  const device = await openLogUse()
  await pressInOrder('Time: 12:00', 'Type the time')
  await fireEvent.changeText(screen.getByDisplayValue('12'), '24')
  await press('Set time')
  expect((await savePost(device)).postedAt).toBe(new Date(2027, 0, 13).toISOString())
})

test('a 12-hour clock switches between PM and AM', async () => {
  const device = await renderApp({ sets: [bread] })
  device.uses24HourClock = () => false
  await pressInOrder(/^Bread, /, 'Log use', 'Time: 12:00 PM', 'AM', 'Set time')
  expect((await savePost(device)).postedAt).toBe(new Date(2027, 0, 13).toISOString())
})

test('a future date is marked', async () => {
  await openLogUse()
  await press('Date: Today')
  await press('Wednesday 20 January', 'radio')
  expectText(/^Future date/)
})

test('changing the set refills unedited tags', async () => {
  await openLogUse()
  await chooseSet(/^Tea/)
  expect(screen.getByLabelText('Tags posted')).toHaveDisplayValue('#tea')
})

test('changing the set keeps edited tags', async () => {
  await openLogUse()
  await fillField('Tags posted', '#mine')
  await chooseSet(/^Tea/)
  expect(screen.getByLabelText('Tags posted')).toHaveDisplayValue('#mine')
})

test('an earlier platform label fills the field', async () => {
  await openLogUse({ posts: [buildPost({ platform: 'TikTok' })] })
  await press('TikTok', 'radio')
  expect(screen.getByLabelText('Platform')).toHaveDisplayValue('TikTok')
})

test('"Keep only #tags" reduces a pasted caption', async () => {
  await openLogUse()
  await fillField('Tags posted', 'Fresh loaf @baker #rye')
  await press('Keep only #tags')
  expect(screen.getByLabelText('Tags posted')).toHaveDisplayValue('#rye')
})

test('a double tap on Save logs one post', async () => {
  const device = await openLogUse()
  const { onClick } = screen.getByRole('button', { name: 'Save' }).props
  await act(async () => times(2, () => onClick({ nativeEvent: {} })))
  expect((await getStoredData(device)).posts).toHaveLength(1)
})

test('Close asks before it discards typed text', async () => {
  await openLogUse()
  await fillField('Likes', '5')
  await press('Close')
  expectText('Discard changes?')
})

describe('the card after a copy', () => {
  async function copyBread() {
    const device = await renderApp({ sets: [bread, tea] })
    await press('Copy Bread')
    return device
  }

  test('shows the time of the copy after a restart', async () => {
    await restartApp(await copyBread())
    expectText('Copied today, 12:00')
  })

  test('logs the latest copy at the time it was copied', async () => {
    const device = await copyBread()
    await press('Copy Tea')
    device.currentTime = new Date(2027, 0, 13, 18)
    await press('Log it')
    expect(await savePost(device)).toMatchObject({
      setId: tea.id,
      tags: ['#tea'],
      postedAt: getTimestamp(),
    })
  })

  test('goes away once logged, even with edited tags', async () => {
    await copyBread()
    await press('Log it')
    await fillField('Tags posted', '#rye')
    await press('Save')
    expectNoText(/^Copied /)
  })

  test('stays when another post is logged', async () => {
    await copyBread()
    await pressInOrder(/^Tea, /, 'Log use', 'Save', 'Back')
    expectText(/^Copied /)
  })

  test('can be dismissed', async () => {
    const device = await copyBread()
    await press('Dismiss the copied tags')
    expect((await getStoredData(device)).pendingCopy).toBeNull()
  })
})
