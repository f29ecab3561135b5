import { EMPTY, EXTREME, LIMITS, SAMPLE, type Scene } from '../support/Scene'

export const HISTORY_SCENES: Scene[] = [
  { name: 'history', query: SAMPLE, reach: preview => preview.openTab('History') },
  { name: 'history-empty', query: EMPTY, reach: preview => preview.openTab('History') },
  { name: 'history-extreme', query: EXTREME, reach: preview => preview.openTab('History') },
  { name: 'history-limits', query: LIMITS, reach: preview => preview.openTab('History') },
  {
    name: 'history-platforms',
    query: SAMPLE,
    reach: async preview => {
      await preview.openTab('History')
      await preview.tap(/^Filter by platform/)
    },
  },
  {
    name: 'history-no-results',
    query: SAMPLE,
    reach: async preview => {
      await preview.openTab('History')
      await preview.tap(/^Filter by platform/)
      await preview.tap('TikTok', 'radio')
      await preview.tap('No outcomes', 'checkbox')
    },
  },
  {
    name: 'history-by-set',
    query: SAMPLE,
    reach: async preview => {
      await preview.openTab('History')
      await preview.openTab('By set')
    },
  },
  {
    name: 'history-by-set-extreme',
    query: EXTREME,
    reach: async preview => {
      await preview.openTab('History')
      await preview.openTab('By set')
    },
  },
  {
    name: 'history-by-tag',
    query: SAMPLE,
    reach: async preview => {
      await preview.openTab('History')
      await preview.openTab('By tag')
    },
  },
  {
    name: 'history-by-tag-extreme',
    query: EXTREME,
    reach: async preview => {
      await preview.openTab('History')
      await preview.openTab('By tag')
    },
  },
  {
    name: 'tag',
    query: SAMPLE,
    reach: async preview => {
      await preview.openTab('History')
      await preview.openTab('By tag')
      await preview.tap(/^#millandoven/)
    },
  },
  {
    name: 'tag-rename',
    query: SAMPLE,
    reach: async preview => {
      await preview.openTab('History')
      await preview.openTab('By tag')
      await preview.tapInOrder(/^#millandoven/, 'Rename in every set')
      await preview.fill('New tag', '#mill-oven')
      await preview.tap('Continue')
    },
  },
  { name: 'planner', query: SAMPLE, reach: preview => preview.openTab('Planner') },
  {
    name: 'planner-empty',
    query: EMPTY,
    reach: async preview => {
      await preview.openTab('Planner')
      await preview.tap('Next week')
    },
  },
  { name: 'planner-extreme', query: EXTREME, reach: preview => preview.openTab('Planner') },
  {
    name: 'planner-calendar',
    query: SAMPLE,
    reach: async preview => {
      await preview.openTab('Planner')
      await preview.tap(/^Choose a week/)
    },
  },
  {
    name: 'plan-day',
    query: SAMPLE,
    reach: async preview => {
      await preview.openTab('Planner')
      await preview.tap(/^Wednesday/)
    },
  },
  {
    name: 'plan-day-no-sets',
    query: EMPTY,
    reach: async preview => {
      await preview.openTab('Planner')
      await preview.tap(/^Wednesday/)
    },
  },
]
