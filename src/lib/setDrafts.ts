import { MAX_NOTE_LENGTH, MAX_SET_NAME_LENGTH, MAX_TAGS_PER_SET } from '@app/constants/limits'
import chunk from 'lodash/chunk'
import type { TagSet } from './models'
import type { DocumentSet } from './setDocument'
import { createUniqueName, getNameKey, getNameKeys } from './setNames'
import { attachSpellings } from './spellings'
import { countCodePoints, formatNumber, truncateCodePoints } from './text'

/** A set in the bulk import preview. Each notice tells the user about a change from the document. */
export type SetDraft = DocumentSet & { isIncluded: boolean; nameNotice?: string; notices: string[] }

function getNameNotice(documentName: string, name: string): string | undefined {
  if (name === documentName) return undefined
  return countCodePoints(documentName) > MAX_SET_NAME_LENGTH
    ? `Name shortened to ${MAX_SET_NAME_LENGTH} characters`
    : `The name “${documentName}” is taken`
}

/**
 * Fits `documentSets` to the library: names become unique, a set over the tag limit is split, and
 * a set that the library already has with the same name and tags starts as skipped.
 */
export function createSetDrafts(
  documentSets: readonly DocumentSet[],
  library: readonly TagSet[],
): SetDraft[] {
  const usedNameKeys = getNameKeys(library)
  const libraryByNameKey = new Map(library.map(set => [getNameKey(set.name), set]))
  return documentSets.flatMap(set => {
    const parts = chunk(set.tags, MAX_TAGS_PER_SET)
    const isInLibrary = libraryByNameKey.get(getNameKey(set.name))?.tags.join() === set.tags.join()
    return parts.map((tags, partIndex): SetDraft => {
      const name = createUniqueName(
        set.name,
        usedNameKeys,
        partIndex > 0 ? ` part ${partIndex + 1}` : '',
      )
      usedNameKeys.add(getNameKey(name))
      const notices = [
        isInLibrary && 'Already in your library',
        parts.length > 1 &&
          `Part ${partIndex + 1} of ${parts.length}: a set holds ${MAX_TAGS_PER_SET} tags`,
        countCodePoints(set.notes) > MAX_NOTE_LENGTH &&
          `Notes shortened to ${formatNumber(MAX_NOTE_LENGTH)} characters`,
      ]
      return {
        name,
        ...attachSpellings(tags, [set]),
        notes: truncateCodePoints(set.notes, MAX_NOTE_LENGTH),
        invalidTokens: partIndex === 0 ? set.invalidTokens : [],
        isIncluded: !isInLibrary,
        nameNotice: partIndex === 0 && !isInLibrary ? getNameNotice(set.name, name) : undefined,
        notices: notices.filter(notice => notice !== false),
      }
    })
  })
}
