import { EXTREME, SAMPLE, type Scene } from '../support/Scene'

export const POSTING_SCENES: Scene[] = [
  { name: 'echo-cut', query: SAMPLE, reach: preview => preview.tap('Echo Cut Sourdough') },
  {
    name: 'echo-cut-carried',
    query: SAMPLE,
    reach: async preview => {
      await preview.tap('Echo Cut Sourdough')
      await preview.scrollBy(400)
    },
  },
  {
    name: 'echo-cut-copied',
    query: SAMPLE,
    reach: preview => preview.tapInOrder('Echo Cut Sourdough', 'Copy leftover'),
  },
  {
    name: 'echo-cut-window',
    query: SAMPLE,
    reach: preview => preview.tapInOrder('Echo Cut Sourdough', /^Last 10 posts/),
  },
  {
    name: 'echo-cut-all-carried',
    query: EXTREME,
    reach: preview => preview.tap(/^Echo Cut today’s set यात्रा/),
  },
  {
    name: 'echo-cut-extreme',
    query: EXTREME,
    reach: async preview => {
      await preview.tap(/^Echo Cut today’s set Weekend/)
      await preview.scrollBy(400)
    },
  },
  {
    name: 'echo-cut-no-posts',
    query: 'data=similar',
    reach: preview => preview.tap('Echo Cut Variant 1'),
  },
  {
    name: 'set-deleted',
    query: SAMPLE,
    reach: async preview => {
      await preview.tapInOrder(/^Sourdough, /, 'Duplicate', 'Echo Cut', /^Change set/)
      await preview.tap(/^Sourdough copy/, 'radio')
      await preview.tapInOrder('Open', 'Delete', 'Delete set')
    },
  },
  {
    name: 'set-picker',
    query: SAMPLE,
    reach: preview => preview.tapInOrder('Echo Cut Sourdough', /^Change set/),
  },
  {
    name: 'quick-pick-start',
    query: SAMPLE,
    reach: async preview => {
      await preview.openTab('Tools')
      await preview.tap(/^Quick Pick/)
    },
  },
  {
    name: 'quick-pick',
    query: SAMPLE,
    reach: preview => preview.tapInOrder(/^Sourdough, /, 'Quick Pick', 'Pick 5 for me'),
  },
  {
    name: 'log-post',
    query: SAMPLE,
    reach: preview => preview.tapInOrder(/^Sourdough, /, 'Log use'),
  },
  {
    name: 'log-post-invalid',
    query: SAMPLE,
    reach: async preview => {
      await preview.tapInOrder(/^Sourdough, /, 'Log use')
      await preview.fill('Reach', '-5')
      await preview.fill('Likes', '1.2k')
      await preview.scrollBy(900)
    },
  },
  {
    name: 'log-post-date',
    query: SAMPLE,
    reach: async preview => {
      await preview.openTab('History')
      await preview.tapInOrder('New post', /^Date: /)
    },
  },
  {
    name: 'log-post-time',
    query: SAMPLE,
    reach: async preview => {
      await preview.openTab('History')
      await preview.tapInOrder('New post', /^Time: /)
    },
  },
  {
    name: 'edit-post',
    query: SAMPLE,
    reach: async preview => {
      await preview.openTab('History')
      await preview.tap(/^Sourdough, .*TikTok.*1,280/)
    },
  },
  {
    name: 'edit-post-end',
    query: EXTREME,
    reach: async preview => {
      await preview.openTab('History')
      await preview.tap(/^Weekend/)
      await preview.scrollBy(1200)
    },
  },
]
