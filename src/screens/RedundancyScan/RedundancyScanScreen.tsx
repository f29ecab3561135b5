import { Button } from '@app/components/Button'
import { EmptyState } from '@app/components/EmptyState'
import { ProgressCard } from '@app/components/ProgressCard'
import { Screen } from '@app/components/Screen'
import { ScrollContent } from '@app/components/ScrollContent'
import { ToolIntro } from '@app/components/ToolIntro'
import { ICONS } from '@app/constants/icons'
import { useAppSelector } from '@app/hooks/storeHooks'
import { useFocusedTask } from '@app/hooks/useFocusedTask'
import { findRedundantPairs, REDUNDANT_SIMILARITY_PERCENT } from '@app/lib/redundancy'
import { formatCount } from '@app/lib/text'
import { selectSets } from '@app/modules/selectors'
import { useCallback, type ReactElement } from 'react'
import { PairList } from './PairList'

/** Lists the sets that are identical, similar or subsets of each other. */
export function RedundancyScanScreen(): ReactElement {
  const sets = useAppSelector(selectSets)
  const { result, isCurrent, progress, restartTask, cancelTask } = useFocusedTask(
    useCallback(options => findRedundantPairs(sets, options), [sets]),
  )
  const pairs = isCurrent ? result : undefined

  const renderStatus = (): ReactElement => {
    if (progress !== null) {
      return (
        <ProgressCard label={`Scanning ${formatCount(sets.length, 'set')}`} progress={progress}>
          <Button mode="tonal" label="Cancel" onPress={cancelTask} />
        </ProgressCard>
      )
    }
    if (pairs) {
      const message = `No two of your sets overlap by ${REDUNDANT_SIMILARITY_PERCENT}% or more, and none is inside another.`
      return <ToolIntro icon="check" title="No repeats" message={message} requiredSetCount={2} />
    }
    return (
      <EmptyState
        illustration={ICONS.scan}
        title="Ready to scan"
        message="Look through your library for sets that repeat each other."
      >
        <Button label="Start scan" onPress={restartTask} />
      </EmptyState>
    )
  }
  return (
    <Screen title="Redundancy scan">
      {pairs && pairs.length > 0 ? (
        <PairList pairs={pairs} />
      ) : (
        <ScrollContent>{renderStatus()}</ScrollContent>
      )}
    </Screen>
  )
}
