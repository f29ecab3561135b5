import type { Device } from '@app/device/types'
import { EMPTY_APP_DATA, pickAppData, type AppData } from '@app/lib/models'
import { CommitQueue } from '@app/modules/persistence/CommitQueue'
import { loadSnapshot } from '@app/modules/persistence/load'
import { rootReducer, type AppDispatch, type RootState } from '@app/modules/rootReducer'
import { saveData } from '@app/modules/storageThunks'
import { configureStore, type Store } from '@reduxjs/toolkit'
import { shallowEqual } from 'react-redux'
import {
  persistReducer,
  persistStore,
  type PersistConfig,
  type PersistedState,
} from 'redux-persist'

export type AppStore = Store<RootState> & { dispatch: AppDispatch }

/**
 * Loads the stored data, then creates a store that saves every change. Rejects without writing if
 * the data cannot be loaded: left to load by itself, redux-persist would save the empty state.
 */
export async function createAppStore(device: Device): Promise<AppStore> {
  const snapshot = await loadSnapshot(device.storage)
  const commitQueue = new CommitQueue(device.storage, snapshot)

  const persistConfig: PersistConfig<RootState> = {
    key: 'root',
    whitelist: Object.keys(EMPTY_APP_DATA),
    timeout: 0,
    serialize: false,
    getStoredState: async () => snapshot.data as AppData & PersistedState,
    storage: {
      // redux-persist keeps mutating `stagedData`, so it is copied.
      setItem: (_key: string, stagedData: AppData): Promise<boolean> =>
        store.dispatch(saveData(pickAppData(stagedData))),
      getItem: () => Promise.reject(new Error('getItem is replaced by getStoredState')),
      removeItem: () => Promise.reject(new Error('removeItem is replaced by eraseAllData')),
    },
  }
  const store = configureStore({
    reducer: persistReducer(persistConfig, rootReducer),
    middleware: getDefaultMiddleware =>
      getDefaultMiddleware({
        thunk: { extraArgument: { device, commitQueue } },
        // Both checks traverse the whole state, which takes seconds at the limits.
        immutableCheck: false,
        serializableCheck: false,
      }),
  })

  await new Promise<void>(resolve => {
    const persistor = persistStore(store, null, resolve)
    // redux-persist writes on a timer, which Android pauses in the background.
    let flushedData = snapshot.data
    store.subscribe(() => {
      const data = pickAppData(store.getState())
      if (shallowEqual(data, flushedData)) return
      flushedData = data
      void persistor.flush()
    })
  })
  // Finishes an erase that was interrupted before its clear.
  if (snapshot.manifest.isClearPending) void store.dispatch(saveData())
  return store
}
