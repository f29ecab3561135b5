import { SAVE_FAILURE_MESSAGE } from '@app/constants/messages'
import { saveData } from '@app/modules/storageThunks'
import { useEffect } from 'react'
import { AppState } from 'react-native'
import { useAppDispatch, useAppSelector } from './storeHooks'
import { useAnnouncement } from './useAnnouncement'

/** Announces a failed save, and retries it whenever the app enters or leaves the foreground. */
export function useSaveRetry(): void {
  const dispatch = useAppDispatch()
  const hasFailed = useAppSelector(state => state.saveStatus.hasFailed)
  useAnnouncement(hasFailed ? SAVE_FAILURE_MESSAGE : null)
  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => void dispatch(saveData()))
    return () => subscription.remove()
  }, [dispatch])
}
