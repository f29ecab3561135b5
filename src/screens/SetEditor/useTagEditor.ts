import { MAX_TAGS_PER_SET } from '@app/constants/limits'
import { useDevice } from '@app/hooks/useDevice'
import { useLocalActionToast, useToast } from '@app/hooks/useToast'
import { appendCleanedTags, validatePasteLength, type CleanResult } from '@app/lib/cleanTags'
import type { SpelledTags } from '@app/lib/models'
import type { InvalidToken } from '@app/lib/tagParser'
import { abbreviateText } from '@app/lib/text'
import difference from 'lodash/difference'
import without from 'lodash/without'
import { useCallback, useState } from 'react'
import { reorderItems } from 'react-native-reorderable-list'

export type TagEditor = {
  content: SpelledTags
  lastClean: CleanResult | null
  /** Returns null if `text` is over the limit; the paste field then shows the message. */
  cleanText: (text: string) => CleanResult | null
  keepOnlyHashtags: () => void
  applyCorrection: (invalidToken: InvalidToken, correction: string) => void
  moveTag: (fromIndex: number, toIndex: number) => void
  deleteTag: (tag: string, index: number) => void
}

/** `uncorrectedTags` are the added tags that did not come from a correction. */
type CleanRecord = CleanResult & { sourceText: string; uncorrectedTags: string[] }

/** The tags of the set being edited. `setPasteText` receives the tags that did not fit. */
export function useTagEditor(
  initialContent: SpelledTags,
  setPasteText: (text: string) => void,
): TagEditor {
  const device = useDevice()
  const showToast = useToast()
  const showUndoToast = useLocalActionToast()
  const [content, setContent] = useState(initialContent)
  const [lastClean, setLastClean] = useState<CleanRecord | null>(null)

  const applyClean = (
    base: SpelledTags,
    sourceText: string,
    ignorePlainWords: boolean,
  ): CleanResult => {
    const clean = appendCleanedTags(base, sourceText, { ignorePlainWords })
    setContent(clean.result)
    setLastClean({ ...clean, sourceText, uncorrectedTags: clean.addedTags })
    setPasteText(clean.overflowTags.join(' '))
    return clean
  }

  // Repeats the last Clean without the plain words, which may have displaced #tags.
  const keepOnlyHashtags = (): void => {
    if (!lastClean) return
    const base = { ...content, tags: difference(content.tags, lastClean.uncorrectedTags) }
    applyClean(base, lastClean.sourceText, true)
  }

  const applyCorrection = (invalidToken: InvalidToken, correction: string): void => {
    if (!lastClean) return
    const clean = appendCleanedTags(content, correction)
    if (clean.overflowTags.length > 0)
      return showToast(`A set holds up to ${MAX_TAGS_PER_SET} tags.`)
    setContent(clean.result)
    setLastClean({
      ...lastClean,
      addedTags: [...lastClean.addedTags, ...clean.addedTags],
      duplicateCount: lastClean.duplicateCount + clean.duplicateCount,
      invalidTokens: lastClean.invalidTokens.filter(({ token }) => token !== invalidToken.token),
    })
  }

  const moveTag = useCallback(
    (fromIndex: number, toIndex: number) => {
      setContent(current => ({ ...current, tags: reorderItems(current.tags, fromIndex, toIndex) }))
      device.playHaptic('selection')
    },
    [device],
  )

  const deleteTag = useCallback(
    (tag: string, index: number) => {
      const restoreTag = (current: SpelledTags): SpelledTags =>
        current.tags.includes(tag) || current.tags.length >= MAX_TAGS_PER_SET
          ? current
          : {
              ...current,
              tags: [...current.tags.slice(0, index), tag, ...current.tags.slice(index)],
            }
      setContent(current => ({ ...current, tags: without(current.tags, tag) }))
      showUndoToast(`Deleted ${abbreviateText(tag)}`, {
        label: 'Undo',
        onPress: () => setContent(restoreTag),
      })
    },
    [showUndoToast],
  )

  const cleanText = (text: string): CleanResult | null =>
    validatePasteLength(text) ? null : applyClean(content, text, false)
  return { content, lastClean, cleanText, keepOnlyHashtags, applyCorrection, moveTag, deleteTag }
}
