import { getLocalDate } from '@app/lib/calendar'
import type { DateContext } from '@app/lib/dateFormat'
import { useCallback, useMemo, useSyncExternalStore } from 'react'
import { AppState } from 'react-native'
import { useDevice } from './useDevice'

const MILLISECONDS_PER_MINUTE = 60_000

/** `now` is the timestamp of the end of the current minute: a post logged now is not after it. */
export type Clock = DateContext & { now: string }

/** Renders again at the start of each minute, midnight included, and on return to the app. */
export function useClock(): Clock {
  const device = useDevice()
  const subscribe = useCallback(
    (notify: () => void) => {
      let timer: ReturnType<typeof setTimeout>
      const tick = (): void => {
        clearTimeout(timer)
        const elapsedMs = device.getCurrentTime().getTime() % MILLISECONDS_PER_MINUTE
        timer = setTimeout(tick, MILLISECONDS_PER_MINUTE - elapsedMs)
        notify()
      }
      tick()
      const subscription = AppState.addEventListener('change', tick)
      return () => {
        clearTimeout(timer)
        subscription.remove()
      }
    },
    [device],
  )
  const minuteIndex = useSyncExternalStore(subscribe, () =>
    Math.floor(device.getCurrentTime().getTime() / MILLISECONDS_PER_MINUTE),
  )
  return useMemo(() => {
    const now = new Date((minuteIndex + 1) * MILLISECONDS_PER_MINUTE - 1).toISOString()
    return { now, today: getLocalDate(now), uses24HourClock: device.uses24HourClock() }
  }, [device, minuteIndex])
}
