import { useAppDispatch, useAppSelector } from '@app/hooks/storeHooks'
import type { Clock } from '@app/hooks/useClock'
import { formatRelativeDate, formatTime } from '@app/lib/dateFormat'
import { formatTagText } from '@app/lib/postForm'
import { dismissPendingCopy } from '@app/modules/pendingCopySlice'
import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { DismissibleCard } from './DismissibleCard'

/** Offers to log the most recent copy. */
export function PendingCopyCard({ clock }: { clock: Clock }): ReactElement | null {
  const dispatch = useAppDispatch()
  const navigation = useNavigation()
  const pendingCopy = useAppSelector(state => state.pendingCopy)
  const showCapitals = useAppSelector(state => state.settings.showCapitals)
  if (!pendingCopy) return null

  const { copiedAt, ...content } = pendingCopy
  return (
    <DismissibleCard
      heading={`Copied ${formatRelativeDate(copiedAt, clock.today)}, ${formatTime(copiedAt, clock.uses24HourClock)}`}
      message={formatTagText(content, showCapitals)}
      actionLabel="Log it"
      dismissLabel="Dismiss the copied tags"
      onAction={() =>
        navigation.navigate('LogPost', {
          draft: { ...content, postedAt: copiedAt },
          logsPendingCopy: true,
        })
      }
      onDismiss={() => dispatch(dismissPendingCopy())}
    />
  )
}
