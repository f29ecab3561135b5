import type { Device } from '@app/device/types'
import {
  combineReducers,
  type ThunkAction,
  type ThunkDispatch,
  type UnknownAction,
} from '@reduxjs/toolkit'
import { alwaysKeepReducer } from './alwaysKeepSlice'
import { pendingCopyReducer } from './pendingCopySlice'
import type { CommitQueue } from './persistence/CommitQueue'
import { planReducer } from './planSlice'
import { postsReducer } from './postsSlice'
import { saveStatusReducer } from './saveStatusSlice'
import { setsReducer } from './setsSlice'
import { settingsReducer } from './settingsSlice'

export const rootReducer = combineReducers({
  sets: setsReducer,
  posts: postsReducer,
  plan: planReducer,
  settings: settingsReducer,
  alwaysKeepTags: alwaysKeepReducer,
  pendingCopy: pendingCopyReducer,
  saveStatus: saveStatusReducer,
})

export type RootState = ReturnType<typeof rootReducer>
type ThunkServices = { device: Device; commitQueue: CommitQueue }
export type AppDispatch = ThunkDispatch<RootState, ThunkServices, UnknownAction>
export type AppThunk<Result = void> = ThunkAction<Result, RootState, ThunkServices, UnknownAction>
