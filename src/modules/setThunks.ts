import { MAX_SET_COUNT, MAX_TAGS_PER_SET } from '@app/constants/limits'
import type { SpelledTags, TagSet } from '@app/lib/models'
import { createUniqueName, getNameKey, getNameKeys } from '@app/lib/setNames'
import { attachSpellings, replaceTags } from '@app/lib/spellings'
import isEqual from 'lodash/isEqual'
import union from 'lodash/union'
import without from 'lodash/without'
import type { AppThunk } from './rootReducer'
import { selectSet } from './selectors'
import { insertSets, replaceSet } from './setsSlice'
import { replaceTagInSets } from './sharedActions'

export type SetContent = SpelledTags & Pick<TagSet, 'name' | 'notes'>

/**
 * Adds all of `contents`, or returns null and adds none if that would exceed MAX_SET_COUNT.
 * A name that is already in use gets a number.
 */
export function createSets(contents: readonly SetContent[]): AppThunk<TagSet[] | null> {
  return (dispatch, getState, { device }) => {
    const { sets } = getState()
    if (sets.length + contents.length > MAX_SET_COUNT) return null

    const timestamp = device.getCurrentTime().toISOString()
    const usedNameKeys = getNameKeys(sets)
    const createdSets = contents.map((content): TagSet => {
      const name = createUniqueName(content.name, usedNameKeys)
      usedNameKeys.add(getNameKey(name))
      return {
        id: device.createId(),
        name,
        ...attachSpellings(content.tags, [content]),
        notes: content.notes,
        pinned: false,
        favorite: false,
        createdAt: timestamp,
        updatedAt: timestamp,
      }
    })
    dispatch(insertSets(createdSets))
    return createdSets
  }
}

/** Leaves the set, including `updatedAt`, unchanged if `content` equals its content. */
export function editSet(setId: string, content: SetContent): AppThunk {
  return (dispatch, getState, { device }) => {
    const { sets } = getState()
    const set = sets.find(({ id }) => id === setId)
    if (!set) return

    const name = createUniqueName(content.name, getNameKeys(sets.filter(other => other !== set)))
    const editedSet = { ...replaceTags(set, content), name, notes: content.notes }
    if (isEqual(editedSet, set)) return
    dispatch(replaceSet({ ...editedSet, updatedAt: device.getCurrentTime().toISOString() }))
  }
}

/** Returns null if the library already has MAX_SET_COUNT sets. */
export function duplicateSet(set: TagSet): AppThunk<TagSet | null> {
  return (dispatch, getState) => {
    const name = createUniqueName(set.name, getNameKeys(getState().sets), ' copy')
    return dispatch(createSets([{ ...set, name }]))?.[0] ?? null
  }
}

/** Appends `tag` unless the set has it. Returns false if the set is missing or has no room. */
export function addTagToSet(setId: string, tag: string): AppThunk<boolean> {
  return (dispatch, getState) => {
    const set = selectSet(getState(), setId)
    const tags = union(set?.tags, [tag])
    if (!set || tags.length > MAX_TAGS_PER_SET) return false
    dispatch(editSet(setId, { ...set, tags }))
    return true
  }
}

export function removeTagFromSet(setId: string, tag: string): AppThunk {
  return (dispatch, getState) => {
    const set = selectSet(getState(), setId)
    if (set) dispatch(editSet(setId, { ...set, tags: without(set.tags, tag) }))
  }
}

/** Renames `tag` in every set, or removes it if `replacement` is null. */
export function replaceTag(
  tag: string,
  replacement: { tag: string; spelling: string } | null,
): AppThunk {
  return (dispatch, _getState, { device }) => {
    const updatedAt = device.getCurrentTime().toISOString()
    dispatch(replaceTagInSets({ tag, replacement, updatedAt }))
  }
}
