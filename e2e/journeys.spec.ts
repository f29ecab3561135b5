import { expect } from '@playwright/test'
import range from 'lodash/range'
import { readFile } from 'node:fs/promises'
import { test, type Preview } from './support/Preview'

/** Longer than the press that starts a drag. */
const HOLD_TIME_MS = 400

async function dragTag(preview: Preview, tag: string, targetTag: string) {
  const { mouse } = preview.page
  const source = (await preview.getControl(`Reorder ${tag}`).boundingBox())!
  const target = (await preview.getControl(`Reorder ${targetTag}`).boundingBox())!
  await mouse.move(source.x + 30, source.y + source.height / 2)
  await mouse.down()
  await preview.page.waitForTimeout(HOLD_TIME_MS)
  await mouse.move(target.x + 30, target.y + target.height * 0.75, { steps: 20 })
  await preview.page.waitForTimeout(HOLD_TIME_MS)
  await mouse.up()
}

test('a set is pasted, reordered, logged, cut and found after a reload', async ({
  preview,
  page,
}) => {
  await preview.open()
  await preview.tap('Create set')
  await preview.fill('Name', 'Coast')
  await preview.fill('Paste or type tags', '#Sea#sun, ##SAND;\n#sun! ＃surf')
  await preview.tap('Clean')
  await expect(preview.getText('Added 4, removed 1 duplicate, 0 invalid')).toBeVisible()
  await preview.tapInOrder('Save', 'Edit')

  await dragTag(preview, '#sea', '#sand')
  await expect(page.getByRole('button', { name: /^Reorder/ })).toHaveText([
    /#sun/,
    /#sand/,
    /#sea/,
    /#surf/,
  ])
  await preview.tapInOrder('Save', 'Log use')
  await preview.fill('Tags posted', '#sun #other')
  await preview.tapInOrder('Save', 'Echo Cut', 'Copy leftover')
  await expect(preview.getText('3 tags copied')).toBeVisible()
  expect(await preview.readClipboard()).toBe('#sand #sea #surf')

  await preview.tap('Later')
  await preview.open('now=2027-01-14T12:00:00Z')
  await expect(preview.getControl('Coast, 4 tags, Used yesterday')).toBeVisible()
  await expect(preview.getText('#sun #sand #sea #surf')).toBeVisible()
})

test('every tab does its job', async ({ preview }) => {
  await preview.open('data=sample')
  await preview.openTab('History')
  await preview.tap(/^Sourdough, .*Add outcomes$/)
  await preview.fill('Likes', '1,024')
  await preview.tap('Save')
  await expect(preview.getControl(/Likes 1,024$/)).toBeVisible()

  await preview.openTab('Planner')
  await preview.tap(/^Thursday/)
  await preview.tap(/^Rye days/, 'checkbox')
  await preview.tap('Save')
  await expect(preview.getControl('Thursday 14 January, Rye days')).toBeVisible()

  await preview.openTab('Tools')
  await preview.tapInOrder(/^Redundancy scan/, 'Compare Rye days with Sourdough')
  await expect(preview.getText('57%')).toBeVisible()
  await preview.tapInOrder('Back', 'Back')

  await preview.openTab('Catalog')
  await preview.fill('Search the catalog', 'focaccia')
  await preview.tap('#focaccia', 'checkbox')
  await preview.tap(/^Rye days/, 'radio')

  await preview.openTab('Library')
  await preview.fill('Search sets and tags', 'focaccia')
  await expect(preview.getControl(/^Rye days, #focaccia, 9 tags/)).toBeVisible()
})

test('a sheet opens and works with Reduce Motion', async ({ preview, page }) => {
  await page.emulateMedia({ reducedMotion: 'reduce' })
  await preview.open('data=sample')
  await preview.tapInOrder('Echo Cut Sourdough', 'Keep #sourdough', 'Copy leftover')
  await expect(preview.getControl('Log this post now')).toBeInViewport()
  expect(await preview.readClipboard()).toMatch(/^#sourdough /)
})

test('an exported file restores the data after an erase', async ({ preview, page }) => {
  const exportBackup = async () => {
    const download = page.waitForEvent('download')
    await preview.tapInOrder('Settings', /^Export a backup/)
    return readFile(await (await download).path(), 'utf8')
  }
  await preview.open('data=sample')
  const backupText = await exportBackup()

  await preview.tap('Erase all data')
  await preview.fill('Type ERASE to confirm', 'erase')
  await preview.tap('Erase')
  await expect(preview.getText('No sets yet')).toBeVisible()

  await preview.tap('Import a backup')
  await preview.chooseFile('backup.json', backupText)
  await preview.tap(/^Replace/, 'radio')
  await preview.tap('Replace my data')

  const { sets, posts, plan, alwaysKeepTags } = JSON.parse(backupText)
  expect(sets).toHaveLength(7)
  expect(JSON.parse(await exportBackup())).toMatchObject({ sets, posts, plan, alwaysKeepTags })
})

test('an empty app gets 40 sets, a Quick Pick and a logged post', async ({ preview }) => {
  const notes = range(1, 41).map(
    number =>
      `Topic ${number}\n${range(8)
        .map(index => `#topic${number}tag${index}`)
        .join(' ')}`,
  )
  await preview.open()
  await preview.tap('Bring in sets from notes')
  await preview.chooseFile('notes.txt', notes.join('\n\n'))
  await preview.tap('Save 40 sets')
  await expect(preview.getText('40 sets added')).toBeVisible()

  await preview.tapInOrder(
    /^Topic 2, /,
    'Quick Pick',
    'Pick 5 for me',
    'Copy 5 tags',
    'Log this post now',
  )
  expect(await preview.readClipboard()).toBe(
    range(5)
      .map(index => `#topic2tag${index}`)
      .join(' '),
  )
  await preview.fill('Platform', 'Instagram')
  await preview.tap('Save')
  await preview.openTab('History')
  await expect(preview.getControl(/^Topic 2, .*Instagram, 5 tags/)).toBeVisible()
})
