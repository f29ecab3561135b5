import { EMPTY, SAMPLE, type Scene } from '../support/Scene'

import { readFileSync } from 'node:fs'

const NOTES =
  'My tags\n\nSourdough:\n#crust #2027\n\nWeekend trips\n#citybreak #slowtravel\n\nTea: #oolong #sencha'

export const SETTINGS_SCENES: Scene[] = [
  { name: 'settings', query: SAMPLE, reach: preview => preview.tap('Settings') },
  {
    name: 'settings-end',
    query: SAMPLE,
    reach: async preview => {
      await preview.tap('Settings')
      await preview.scrollBy(1200)
    },
  },
  {
    name: 'erase',
    query: SAMPLE,
    reach: preview => preview.tapInOrder('Settings', 'Erase all data'),
  },
  {
    name: 'always-keep',
    query: SAMPLE,
    reach: preview => preview.tapInOrder('Settings', /^Always keep/),
  },
  {
    name: 'always-keep-empty',
    query: EMPTY,
    reach: preview => preview.tapInOrder('Settings', /^Always keep/),
  },
  { name: 'backup-import', query: EMPTY, reach: preview => preview.tap('Import a backup') },
  {
    name: 'backup-import-invalid',
    query: EMPTY,
    reach: async preview => {
      await preview.tap('Import a backup')
      await preview.chooseFile('backup.json', '{"sets":[{"tags":5}]}')
    },
  },
  {
    name: 'backup-import-preview',
    query: SAMPLE,
    reach: async preview => {
      await preview.tapInOrder('Settings', /^Import a backup/)
      await preview.chooseFile('sharpset-backup.json', readFileSync('test/fixtures/backup-v1.json'))
      await preview.tap(/^Replace/, 'radio')
    },
  },
  { name: 'bulk-import', query: EMPTY, reach: preview => preview.tap('Bring in sets from notes') },
  {
    name: 'bulk-import-invalid',
    query: EMPTY,
    reach: async preview => {
      await preview.tap('Bring in sets from notes')
      await preview.fill('Paste your notes', 'Buy flour tomorrow.')
      await preview.tap('Find sets')
    },
  },
  {
    name: 'bulk-import-preview',
    query: SAMPLE,
    reach: async preview => {
      await preview.tapInOrder('Settings', /^Bring in sets/)
      await preview.fill('Paste your notes', NOTES)
      await preview.tap('Find sets')
    },
  },
]
