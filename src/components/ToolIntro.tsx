import type { IconName } from '@app/constants/icons'
import { useAppSelector } from '@app/hooks/storeHooks'
import { formatCount } from '@app/lib/text'
import type { ReactElement } from 'react'
import { CreateSetButton } from './CreateSetButton'
import { EmptyState } from './EmptyState'

type Props = { icon: IconName; title: string; message: string; requiredSetCount: number }

/** Explains a tool before it has sets to work on, or says that the library has too few. */
export function ToolIntro({ icon, title, message, requiredSetCount }: Props): ReactElement {
  const setCount = useAppSelector(state => state.sets.length)
  if (setCount >= requiredSetCount)
    return <EmptyState illustration={icon} title={title} message={message} />
  return (
    <EmptyState
      illustration={icon}
      title={setCount === 0 ? 'No sets yet' : 'One more set'}
      message={`This tool needs at least ${formatCount(requiredSetCount, 'set')} in your library.`}
    >
      <CreateSetButton />
    </EmptyState>
  )
}
