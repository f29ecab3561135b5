import {
  buildAppData,
  buildPlanEntry,
  buildPost,
  buildSet,
  buildTags,
  getTimestamp,
} from '@test/builders'
import * as fc from 'fast-check'
import cloneDeep from 'lodash/cloneDeep'
import get from 'lodash/get'
import omit from 'lodash/omit'
import setPath from 'lodash/set'
import { parseExportFile, writeExportFile } from '../exportFile'
import { runTask } from '../task'

/** Exactly the fields of the specification's data model. */
const MINIMAL_FILE = {
  schemaVersion: 1,
  exportedAt: getTimestamp(),
  sets: [buildSet({ id: 's1', name: 'One' }), buildSet({ id: 's2', name: 'Two' })],
  posts: ['p1', 'p2'].map(id => omit(buildPost({ id, setId: 's1' }), 'updatedAt')),
  plan: ['2027-01-13', '2027-01-14'].map(date =>
    omit(buildPlanEntry({ date, setIds: ['s1'] }), 'updatedAt'),
  ),
  settings: { schemaVersion: 1, echoWindow: 5, separator: 'newline' },
}

const parseWithField = (path, value) =>
  parseExportFile(JSON.stringify(setPath(cloneDeep(MINIMAL_FILE), path, value)))

function listFieldPaths(value, path = '') {
  if (typeof value !== 'object' || value === null) return []
  return Object.entries(value).flatMap(([key, child]) => {
    const childPath = Array.isArray(value)
      ? `${path}[${key}]`
      : [path, key].filter(Boolean).join('.')
    return [childPath, ...listFieldPaths(child, childPath)]
  })
}

describe('accepts', () => {
  test('a file without any optional field', () => {
    expect(parseExportFile(JSON.stringify(MINIMAL_FILE))).toMatchObject({
      success: true,
      data: MINIMAL_FILE,
    })
  })

  test('a byte order mark and reversed keys', () => {
    const text = `\uFEFF${JSON.stringify(Object.fromEntries(Object.entries(MINIMAL_FILE).reverse()))}`
    expect(parseExportFile(text)).toMatchObject({ success: true, data: MINIMAL_FILE })
  })

  test.each([
    ['an unknown key, which it drops', 'sets[0].color', 'red', undefined],
    [
      'a date with an offset',
      'posts[0].postedAt',
      '2027-01-01T12:00:00+05:30',
      '2027-01-01T06:30:00.000Z',
    ],
    [
      'a date with a space and a basic offset',
      'posts[0].postedAt',
      '2027-01-01 12:00:00+0530',
      '2027-01-01T06:30:00.000Z',
    ],
    ['tags that need normalization', 'sets[0].tags', ['Sun', '##sea!', '#SUN'], ['#sun', '#sea']],
    ['a name with spaces around it', 'sets[0].name', ' One ', 'One'],
    ['a post of an unknown set', 'posts[0].setId', 'unknown', null],
    ['a plan with an unknown set', 'plan[0].setIds', ['unknown', 's2'], ['s2']],
  ])('%s', (_description, path, value, expectedValue) => {
    const result = parseWithField(path, value)
    expect(result.success).toBe(true)
    expect(get(result.data, path)).toEqual(expectedValue)
  })
})

describe('rejects', () => {
  test.each(['', 'not json', '{"sets": [', '[]', 'null'])('the text %j as a whole', text => {
    expect(parseExportFile(text)).toMatchObject({ success: false, fieldPath: '' })
  })

  test.each([
    ['schemaVersion', 2, 'newer version'],
    ['sets[1].id', 's1', 'same as sets[0].id'],
    ['sets[1].name', 'ONE', 'same as sets[0].name'],
    ['posts[1].id', 'p1', 'same as posts[0].id'],
    ['plan[1].date', '2027-01-13', 'same as plan[0].date'],
    ['plan[0].date', '2027-02-30', 'real date'],
    ['posts[0].postedAt', '2027-02-29T10:00:00Z', 'real date'],
    ['posts[0].postedAt', '2027-02-01T10:00:00', 'with a zone'],
    ['sets[0].tags[1]', '#123', 'only digits'],
    ['sets[0].tags[1]', '#a #b', 'not a single tag'],
    ['sets[0].name', ' ', 'empty'],
    ['sets[0].name', 'a'.repeat(61), '60 characters'],
    ['sets[0].notes', 'a'.repeat(2_001), '2,000 characters'],
    ['sets[0].tags', buildTags(201), '200 tags'],
    ['posts[0].platform', 'a'.repeat(61), '60 characters'],
    ['posts[0].likes', -1, 'from 0'],
    ['posts[0].reach', 1.5, 'whole number'],
    ['plan[0].note', 'a'.repeat(281), '280 characters'],
    ['settings.echoWindow', 51, 'from 1 to 50'],
    ['settings.separator', 'comma', '"space" or "newline"'],
    ['sets', Array(1_001).fill(0), '1,000 sets'],
    ['posts', Array(50_001).fill(0), '50,000 posts'],
    ['posts[0].note', undefined, 'missing'],
    ['settings', undefined, 'missing'],
  ])('a bad %s (case %#)', (fieldPath, value, expectedProblem) => {
    expect(parseWithField(fieldPath, value)).toEqual({
      success: false,
      fieldPath,
      message: expect.stringContaining(expectedProblem),
    })
  })

  test('a spelling of another tag', () => {
    expect(parseWithField('sets[0].spellings', { '#a': '#B' }).fieldPath).toBe(
      'sets[0].spellings.#a',
    )
  })

  test('a wrong type before an earlier missing field', () => {
    expect(parseExportFile('{"sets":[{}],"posts":[{"tags":5}]}').fieldPath).toBe('posts[0].tags')
  })

  test('any one corrupted field by its path', () => {
    const corruptValues = [true, 1.5, [[]], 'text']
    fc.assert(
      fc.property(
        fc.constantFrom(...listFieldPaths(MINIMAL_FILE)),
        fc.constantFrom(...corruptValues),
        (path, value) => {
          const original = get(MINIMAL_FILE, path)
          fc.pre(typeof value !== typeof original || (original === null && Array.isArray(value)))
          expect(parseWithField(path, value)).toMatchObject({ success: false, fieldPath: path })
        },
      ),
      { seed: 1, numRuns: 500 },
    )
  })

  test('arbitrary JSON without throwing', () => {
    fc.assert(
      fc.property(fc.oneof(fc.string(), fc.json()), text => {
        expect(parseExportFile(text).success).toBe(false)
      }),
      { seed: 1 },
    )
  })
})

test('a written file with arbitrary text reads back unchanged', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'binary', maxLength: 60 }), text => {
      const data = buildAppData({
        sets: [buildSet({ notes: text })],
        posts: [buildPost({ platform: text, note: `${text}\uD800` })],
        plan: [buildPlanEntry({ note: text })],
      })
      const result = parseExportFile(runTask(writeExportFile(data, getTimestamp())))
      expect(result.data).toStrictEqual({ ...data, schemaVersion: 1, exportedAt: getTimestamp() })
    }),
    { seed: 1 },
  )
})
