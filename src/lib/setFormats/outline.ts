import maxBy from 'lodash/maxBy'
import type { Task } from '../task'
import {
  classifyLine,
  cleanName,
  TEXT_STYLES,
  type OutlineLine,
  type TextLine,
} from './outlineLine'
import { readTable, splitRows } from './table'
import { detectLabeledLayout, detectUnlabeledLayout } from './tableLayout'
import type { RawDocument } from './types'
import { hasHashtag, hasLetterOrDigit, isTagsLabel } from './vocabulary'

type PendingLine = TextLine & { source: string }

const MARKDOWN_TABLE_RULE = /^[\s|:-]+$/

/** Builds sets from classified lines. Text lines wait until tags follow and one becomes the name. */
class OutlineBuilder {
  readonly document: RawDocument = { sets: [], unusedLines: [] }
  private pendingLines: PendingLine[] = []
  private followsBlankLine = false

  addLine(line: OutlineLine, source: string): void {
    if (line.kind === 'text') this.pendingLines.push({ ...line, source })
    if (line.kind === 'tags') this.addTags(line.tagText)
    if (line.kind === 'namedTags') this.addNamedTags(line, source)
    if (line.kind !== 'text') this.followsBlankLine = line.kind === 'blank'
  }

  addTable(table: RawDocument): void {
    this.discardPendingLines()
    for (const set of table.sets) this.document.sets.push(set)
    for (const line of table.unusedLines) this.document.unusedLines.push(line)
  }

  discardPendingLines(usedLine?: PendingLine): void {
    for (const line of this.pendingLines) {
      if (line !== usedLine) this.document.unusedLines.push(line.source)
    }
    this.pendingLines = []
  }

  /** Returns the pending line with the most name-like style; on a tie, the last one. */
  private findNameLine(): PendingLine | undefined {
    const candidates = this.pendingLines.filter(line => line.style !== 'sentence')
    const specificCandidates = candidates.filter(line => !isTagsLabel(line.name))
    const lines = specificCandidates.length > 0 ? specificCandidates : candidates
    return maxBy(lines.reverse(), line => TEXT_STYLES.indexOf(line.style))
  }

  private addTags(tagText: string): void {
    const nameLine = this.findNameLine()
    const currentSet = this.document.sets.at(-1)
    const endsCurrentSet =
      this.followsBlankLine && (this.pendingLines.length > 0 || !currentSet?.name)
    if (currentSet && !nameLine && !endsCurrentSet) currentSet.tagTexts.push(tagText)
    else this.document.sets.push({ name: nameLine?.name ?? '', tagTexts: [tagText] })
    this.discardPendingLines(nameLine)
  }

  private addNamedTags(line: Extract<OutlineLine, { kind: 'namedTags' }>, source: string): void {
    const words = line.tagText.split(/[\s,;]+/).filter(hasLetterOrDigit)
    if (!line.hasDelimiter && !words.every(hasHashtag)) {
      // A sentence that mentions a tag.
      this.pendingLines.push({ kind: 'text', name: '', style: 'sentence', source })
    } else if (!line.hasDelimiter && this.pendingLines.length > 0 && !this.followsBlankLine) {
      // A caption under a name.
      this.addTags(line.tagText)
      this.document.unusedLines.push(line.name)
    } else {
      this.discardPendingLines()
      this.document.sets.push({ name: line.name, tagTexts: [line.tagText] })
    }
  }
}

function isTableRule(line = ''): boolean {
  return line.includes('|') && line.includes('-') && MARKDOWN_TABLE_RULE.test(line)
}

/** Returns the lines of the Markdown table that starts at `startIndex`, or none. */
function getTableLines(lines: readonly string[], startIndex: number): string[] {
  if (!isTableRule(lines[startIndex + 1])) return []
  let endIndex = startIndex
  while (lines[endIndex]?.includes('|')) endIndex++
  return lines.slice(startIndex, endIndex)
}

function* readMarkdownTable(lines: readonly string[]): Task<RawDocument> {
  const contentLines = lines.filter(line => !isTableRule(line))
  const rows = splitRows(contentLines.join('\n'), '|').map(row =>
    row.map(cell => (hasHashtag(cell) ? cell.replace(/<br\s?\/?>/gi, ' ') : cleanName(cell))),
  )
  const layout = detectLabeledLayout(rows) ?? detectUnlabeledLayout(rows)
  return layout ? yield* readTable(rows, layout) : { sets: [], unusedLines: contentLines }
}

/** Reads notes and Markdown: names on their own line or before the tags, and Markdown tables. */
export function* readOutlineDocument(text: string): Task<RawDocument> {
  const lines = text.trim().split('\n')
  const documentHasHashtags = hasHashtag(text)
  // A top-level heading that is the only heading is the document's title, and not the best name.
  const hasTitleHeading = text.match(/^#{1,6} /gm)?.join() === '# '
  const builder = new OutlineBuilder()
  for (let index = 0; index < lines.length; index++) {
    const tableLines = getTableLines(lines, index)
    if (tableLines.length > 0) {
      builder.addTable(yield* readMarkdownTable(tableLines))
      index += tableLines.length - 1
      continue
    }
    const source = (lines[index] ?? '').trim()
    const line = classifyLine(source, documentHasHashtags)
    const isTitle = hasTitleHeading && line.kind === 'text' && line.style === 'heading'
    builder.addLine(isTitle ? { ...line, style: 'remark' } : line, source)
    yield (0.3 * index) / lines.length
  }
  builder.discardPendingLines()
  return builder.document
}
