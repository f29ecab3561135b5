import { EMPTY, EXTREME, LIMITS, SAMPLE, type Scene } from '../support/Scene'

export const LIBRARY_SCENES: Scene[] = [
  { name: 'library', query: SAMPLE },
  { name: 'library-empty', query: EMPTY },
  { name: 'library-extreme', query: EXTREME },
  { name: 'library-extreme-rows', query: EXTREME, reach: preview => preview.scrollBy(900) },
  { name: 'library-limits', query: LIMITS, reach: preview => preview.tap('New set') },
  {
    name: 'library-search',
    query: SAMPLE,
    reach: preview => preview.fill('Search sets and tags', 'slow'),
  },
  {
    name: 'library-no-results',
    query: SAMPLE,
    reach: preview => preview.fill('Search sets and tags', 'zebra'),
  },
  { name: 'library-copied', query: SAMPLE, reach: preview => preview.tap('Copy Sourdough') },
  {
    name: 'library-menu',
    query: SAMPLE,
    reach: preview => preview.tap('More actions for Sourdough'),
  },
  {
    name: 'library-delete',
    query: SAMPLE,
    reach: preview => preview.tapInOrder('More actions for Sourdough', 'Delete'),
  },
  {
    name: 'save-failure',
    query: 'data=sample&fail=save',
    reach: preview => preview.tapInOrder('More actions for Sourdough', 'Unpin'),
  },
  { name: 'load-failure', query: 'fail=load' },
  { name: 'crash', query: 'fail=planner', reach: preview => preview.openTab('Planner') },
  { name: 'editor-new', query: EMPTY, reach: preview => preview.tap('Create set') },
  {
    name: 'editor-cleaned',
    query: EMPTY,
    reach: async preview => {
      await preview.tap('Create set')
      await preview.fill('Name', 'Lisbon trip')
      await preview.fill(
        'Paste or type tags',
        'Sunny #Lisbon #alfama #tram28, #lisbon 2027 #road-trip',
      )
      await preview.tap('Clean')
    },
  },
  {
    name: 'editor-invalid',
    query: SAMPLE,
    reach: async preview => {
      await preview.tap('New set')
      await preview.fill('Name', 'sourdough')
      await preview.tap('Save')
    },
  },
  {
    name: 'editor-discard',
    query: EMPTY,
    reach: async preview => {
      await preview.tap('Create set')
      await preview.fill('Name', 'Draft')
      await preview.tap('Close')
    },
  },
  {
    name: 'editor-extreme',
    query: EXTREME,
    reach: async preview => {
      await preview.tapInOrder(/^Weekend.*!$/, 'Edit')
      await preview.scrollBy(400)
    },
  },
  {
    name: 'editor-full',
    query: LIMITS,
    reach: async preview => {
      await preview.tapInOrder(/, pinned, /, 'Edit')
      await preview.fill('Paste or type tags', '#onemore #twomore')
      await preview.tap('Clean')
    },
  },
  { name: 'detail', query: SAMPLE, reach: preview => preview.tap(/^Sourdough, /) },
  {
    name: 'detail-end',
    query: SAMPLE,
    reach: async preview => {
      await preview.tap(/^Sourdough, /)
      await preview.scrollBy(900)
    },
  },
  {
    name: 'detail-extreme',
    query: EXTREME,
    reach: preview => preview.tap(/^Weekend.*!$/),
  },
  {
    name: 'detail-no-tags',
    query: EXTREME,
    reach: async preview => {
      await preview.fill('Search sets and tags', 'Empty')
      await preview.tap(/^Empty set, /)
    },
  },
]
