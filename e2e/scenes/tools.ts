import { EMPTY, EXTREME, SAMPLE, type Scene } from '../support/Scene'

export const TOOL_SCENES: Scene[] = [
  { name: 'tools', query: SAMPLE, reach: preview => preview.openTab('Tools') },
  {
    name: 'tool-no-sets',
    query: EMPTY,
    reach: async preview => {
      await preview.openTab('Tools')
      await preview.tap(/^Compare/)
    },
  },
  {
    name: 'audit-start',
    query: SAMPLE,
    reach: async preview => {
      await preview.openTab('Tools')
      await preview.tap(/^Audit/)
    },
  },
  { name: 'audit', query: SAMPLE, reach: preview => preview.tapInOrder(/^Sourdough, /, 'Audit') },
  {
    name: 'audit-cautions',
    query: EXTREME,
    reach: preview => preview.tapInOrder(/^Weekend.*!$/, 'Audit'),
  },
  {
    name: 'compare',
    query: SAMPLE,
    reach: async preview => {
      await preview.tapInOrder(/^Sourdough, /, 'Compare with…', 'Choose set B')
      await preview.tap(/^Market finds/, 'radio')
    },
  },
  {
    name: 'compare-extreme',
    query: EXTREME,
    reach: async preview => {
      await preview.tapInOrder(/^Weekend.*!$/, 'Compare with…', 'Choose set B')
      await preview.tap(/^यात्रा/, 'radio')
    },
  },
  {
    name: 'blend-picker',
    query: SAMPLE,
    reach: async preview => {
      await preview.openTab('Tools')
      await preview.tapInOrder(/^Blend/, 'Choose sets')
      await preview.tap(/^Sourdough/, 'checkbox')
      await preview.tap(/^Lisbon/, 'checkbox')
    },
  },
  {
    name: 'blend',
    query: SAMPLE,
    reach: async preview => {
      await preview.openTab('Tools')
      await preview.tapInOrder(/^Blend/, 'Choose sets')
      await preview.tap(/^Sourdough/, 'checkbox')
      await preview.tap(/^Market/, 'checkbox')
      await preview.tap(/^Done/)
    },
  },
  {
    name: 'blend-truncated',
    query: EXTREME,
    reach: async preview => {
      await preview.openTab('Tools')
      await preview.tapInOrder(/^Blend/, 'Choose sets')
      await preview.tap(/^Weekend/, 'checkbox')
      await preview.tap(/^Full set/, 'checkbox')
      await preview.tap(/^Done/)
    },
  },
  {
    name: 'scan',
    query: SAMPLE,
    reach: async preview => {
      await preview.openTab('Tools')
      await preview.tap(/^Redundancy scan/)
      await preview.getText('2 pairs').waitFor()
    },
  },
  {
    name: 'scan-progress',
    query: 'data=similar',
    reach: async preview => {
      await preview.openTab('Tools')
      await preview.throttleCpu(4)
      await preview.tap(/^Redundancy scan/)
    },
  },
  {
    name: 'scan-cancelled',
    query: 'data=similar',
    reach: async preview => {
      await preview.openTab('Tools')
      // Cancels from inside the page, because the scan could finish before Playwright's click.
      await preview.page.evaluate(() => {
        const cancelScan = () =>
          document.querySelector<HTMLElement>('[aria-label="Cancel"]')?.click()
        new MutationObserver(cancelScan).observe(document.body, { childList: true, subtree: true })
      })
      await preview.tap(/^Redundancy scan/)
      await preview.getControl('Start scan').waitFor()
    },
  },
  {
    name: 'scan-no-repeats',
    query: EXTREME,
    reach: async preview => {
      await preview.fill('Search sets and tags', 'Weekend')
      await preview.tapInOrder(/^More actions for Weekend/, 'Delete', 'Delete set')
      await preview.openTab('Tools')
      await preview.tap(/^Redundancy scan/)
    },
  },
  {
    name: 'scan-limits',
    query: 'data=similar',
    reach: async preview => {
      await preview.openTab('Tools')
      await preview.tap(/^Redundancy scan/)
      await preview.getText('499,500 pairs').waitFor()
    },
  },
  {
    name: 'tag-check',
    query: EMPTY,
    reach: async preview => {
      await preview.openTab('Tools')
      await preview.tap(/^Tag check/)
      await preview.fill(
        'Paste a caption or tags',
        'Fresh loaf! #Bread #bread #rye #2027 @baker #road-trip',
      )
    },
  },
  {
    name: 'catalog',
    query: SAMPLE,
    reach: async preview => {
      await preview.openTab('Catalog')
      await preview.tap(/^Choose a set/)
      await preview.tap(/^Lisbon/, 'radio')
      await preview.tap(/^Travel/)
    },
  },
  { name: 'catalog-no-sets', query: EMPTY, reach: preview => preview.openTab('Catalog') },
  {
    name: 'catalog-search',
    query: SAMPLE,
    reach: async preview => {
      await preview.openTab('Catalog')
      await preview.fill('Search the catalog', 'follow')
    },
  },
  {
    name: 'catalog-no-results',
    query: SAMPLE,
    reach: async preview => {
      await preview.openTab('Catalog')
      await preview.fill('Search the catalog', 'zebra')
    },
  },
]
