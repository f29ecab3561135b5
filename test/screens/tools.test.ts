import { buildPost, buildSet, buildTags, getTimestamp } from '@test/builders'
import {
  expectNoText,
  expectText,
  fillField,
  getLabels,
  getShownTags,
  openTab,
  press,
  pressInOrder,
  renderApp,
} from '@test/renderApp'
import { screen } from '@testing-library/react-native'
import times from 'lodash/times'

async function openTool(name, data) {
  const device = await renderApp(data)
  await openTab('Tools')
  await press(name)
  return device
}

describe('Audit', () => {
  const set = buildSet({ name: 'Bread', tags: [...buildTags(30), '#followforfollow'] })

  async function openAudit(data = {}) {
    await renderApp({ sets: [set], ...data })
    await pressInOrder(/^Bread, /, 'Audit')
  }

  test('cautions about the tag count and flagged tags', async () => {
    await openAudit()
    expectText('More than 30 tags')
    expect(getShownTags()).toEqual(['#followforfollow'])
  })

  test('counts recent uses', async () => {
    await openAudit({
      posts: [2, 20, 40].map(daysAgo =>
        buildPost({ setId: set.id, postedAt: getTimestamp({ daysAgo }) }),
      ),
    })
    expect(getLabels(/^Last/, 'group')).toEqual([
      'Last 7 days: 1',
      'Last 30 days: 2',
      'Last used: 11 Jan',
    ])
  })

  test('lists overlapping sets with their percentage', async () => {
    await openAudit({
      sets: [
        set,
        buildSet({ name: 'Half', tags: buildTags(16) }),
        buildSet({ tags: buildTags(15) }),
      ],
    })
    expect(getLabels(/overlap$/)).toEqual(['Compare with Half, 52% overlap'])
  })
})

describe('Blend', () => {
  async function chooseSets(sets, chosenCount) {
    await openTool(/^Blend/, { sets })
    await press('Choose sets')
    for (const set of sets.slice(0, chosenCount))
      await press(new RegExp(`^${set.name},`), 'checkbox')
  }

  test('takes no sixth set', async () => {
    const sets = times(6, () => buildSet())
    await chooseSets(sets, 5)
    expect(screen.getByRole('checkbox', { name: `${sets[5].name}, 3 tags` })).toBeDisabled()
  })

  test('offers no save for one set', async () => {
    await chooseSets(
      times(2, () => buildSet()),
      1,
    )
    await press('Done (1)')
    expectNoText('Save as new set')
  })

  test('says how many tags it drops', async () => {
    await chooseSets([buildSet({ tags: buildTags(200) }), buildSet()], 2)
    await press('Done (2)')
    expectText(/drops the last 3 tags/)
  })

  test('prefills a name that is not taken', async () => {
    await chooseSets(
      ['A', 'B', 'A + B'].map(name => buildSet({ name })),
      2,
    )
    await pressInOrder('Done (2)', 'Save as new set')
    expect(screen.getByLabelText('Name')).toHaveDisplayValue('A + B 2')
  })
})

describe('Redundancy scan', () => {
  const twins = [buildSet({ name: 'First' }), buildSet({ name: 'Second' })]
  const similarSets = times(1_000, index =>
    buildSet({ name: `Variant ${index}`, tags: [...buildTags(19), `#own${index}`] }),
  )

  test('says when nothing repeats', async () => {
    await openTool(/^Redundancy/, { sets: [buildSet(), buildSet({ tags: ['#z'] })] })
    expect(await screen.findByText('No repeats')).toBeOnTheScreen()
  })

  test('opens Compare for a pair', async () => {
    await openTool(/^Redundancy/, { sets: twins })
    await press('Compare Second with First')
    expectText('100%')
  })

  test('scans again after a set of a pair is deleted', async () => {
    await openTool(/^Redundancy/, { sets: twins })
    await pressInOrder('Open First', 'Delete', 'Delete set')
    expect(await screen.findByText('One more set')).toBeOnTheScreen()
  })

  test('shows progress and can be cancelled', async () => {
    await openTool(/^Redundancy/, { sets: similarSets })
    expectText('Scanning 1,000 sets')
    await press('Cancel')
    expectText('Start scan')
  })

  test('finds one set among 499,500 pairs', async () => {
    await openTool(/^Redundancy/, { sets: similarSets })
    await screen.findByText('499,500 pairs', {}, { timeout: 50_000 })
    await fillField('Find a set in the results', 'variant 999')
    expect(getLabels(/^Compare/)[0]).toBe('Compare Variant 999 with Variant 0')
  })
})

describe('Tag check', () => {
  async function checkText(text) {
    await openTool(/^Tag check/)
    await fillField('Paste a caption or tags', text)
  }

  test('counts unique tags and all characters under the advisory banner', async () => {
    await checkText('#a #A #b 12 🌞')
    expectText('Advisory only; platform limits vary.')
    expect(getLabels(/: /, 'group')).toEqual([
      'Tags: 2',
      'Characters: 13',
      'Invalid: 2',
      'Duplicates: 1',
    ])
  })

  test('lists the invalid and duplicate tokens', async () => {
    await checkText('#a #A @me')
    expectText('A mention, not a tag')
    expectText('#a ×2')
  })

  test('can leave out plain words', async () => {
    await checkText('Fresh loaf #rye')
    await press(/^Count only #tags/, 'switch')
    expect(getLabels(/^Tags/, 'group')).toEqual(['Tags: 1'])
  })

  test('refuses text past the paste limit', async () => {
    await checkText('a'.repeat(100_001))
    expectText(/more than 100,000 characters/)
  })
})

test('a tool says how many sets it needs', async () => {
  await openTool(/^Compare/)
  expectText('This tool needs at least 2 sets in your library.')
})
