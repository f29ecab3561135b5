import { buildPost, buildSet } from '@test/builders'
import { parse } from 'papaparse'
import { writeHistoryCsv } from '../historyCsv'
import { runTask } from '../task'

const set = buildSet({ name: '=SUM(A1)' })
const writeCsv = fields =>
  runTask(writeHistoryCsv([buildPost(fields)], new Map([[set.id, set]]), false))
const readRow = fields => parse(writeCsv(fields), { header: true }).data[0]

test('starts with a byte order mark and ends lines with CRLF', () => {
  expect(writeCsv({})).toMatch(/^\uFEFFDate,Time,[^\n]+\r\n[^\n]+\r\n$/)
})

test('writes the local date and time', () => {
  expect(readRow({ postedAt: new Date(2027, 0, 5, 8, 7).toISOString() })).toMatchObject({
    Date: '2027-01-05',
    Time: '08:07',
  })
})

test('writes 0 as a number and null as an empty cell', () => {
  expect(readRow({ likes: 0, reach: null })).toMatchObject({ Likes: '0', Reach: '' })
})

test.each([
  '=1+1',
  '+1',
  '-1',
  '@cmd',
  '\t=1',
  ' =1',
  '=1\nsecond line',
  '007',
  '1/2',
  '1e5',
  'March 5',
  'TRUE',
])('keeps the note %j as text', note => {
  expect(readRow({ note }).Note).toBe(`'${note}`)
})

test('keeps a set name and a platform as text', () => {
  expect(readRow({ setId: set.id, platform: '@home' })).toMatchObject({
    Set: "'=SUM(A1)",
    Platform: "'@home",
  })
})

test.each(['Said "hi", left;\n=then 旅行', 'May', 'Top 10'])(
  'leaves the ordinary note %j unchanged',
  note => {
    expect(readRow({ note }).Note).toBe(note)
  },
)
