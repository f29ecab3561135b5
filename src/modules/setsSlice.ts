import type { TagSet } from '@app/lib/models'
import { replaceTags } from '@app/lib/spellings'
import { createSlice, freeze, original, type PayloadAction } from '@reduxjs/toolkit'
import uniq from 'lodash/uniq'
import { deleteSet, replaceData, replaceTagInSets } from './sharedActions'

// Reducers iterate over `original(state)`: iterating over a draft creates a proxy per record.
const setsSlice = createSlice({
  name: 'sets',
  initialState: [] as TagSet[],
  reducers: {
    insertSets: (state, { payload }: PayloadAction<TagSet[]>) =>
      original(state).concat(payload.map(set => freeze(set))),
    replaceSet: (state, { payload }: PayloadAction<TagSet>) =>
      original(state).map(set => (set.id === payload.id ? payload : set)),
    toggleSetFlag: (
      state,
      { payload }: PayloadAction<{ setId: string; flag: 'pinned' | 'favorite' }>,
    ) =>
      original(state).map(set =>
        set.id === payload.setId ? { ...set, [payload.flag]: !set[payload.flag] } : set,
      ),
  },
  extraReducers: builder =>
    builder
      .addCase(deleteSet, (state, { payload }) => original(state).filter(set => set.id !== payload))
      .addCase(replaceData, (_state, { payload }) => payload.sets)
      .addCase(replaceTagInSets, (state, { payload: { tag, replacement, updatedAt } }) =>
        original(state).map(set => {
          if (!set.tags.includes(tag)) return set
          const tags = uniq(
            set.tags.flatMap(item => (item === tag ? (replacement?.tag ?? []) : item)),
          )
          const spellings = { ...set.spellings }
          if (replacement) spellings[replacement.tag] = replacement.spelling
          return { ...replaceTags(set, { tags, spellings }), updatedAt }
        }),
      ),
})

export const { insertSets, replaceSet, toggleSetFlag } = setsSlice.actions
export const setsReducer = setsSlice.reducer
