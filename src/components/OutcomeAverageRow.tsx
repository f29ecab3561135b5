import { OUTCOME_FIELDS, type OutcomeField, type PostLog } from '@app/lib/models'
import { averageOutcome, formatAverage, OUTCOME_LABELS } from '@app/lib/outcomes'
import { formatCount } from '@app/lib/text'
import type { ReactElement } from 'react'
import { Statistic, StatisticRow } from './Statistic'

type Props = {
  posts: readonly PostLog[]
  selectedField?: OutcomeField
  onSelect?: (field: OutcomeField) => void
}

/** The average of each outcome over `posts`, with the number of posts that it covers. */
export function OutcomeAverageRow({ posts, selectedField, onSelect }: Props): ReactElement {
  return (
    <StatisticRow>
      {OUTCOME_FIELDS.map(field => {
        const average = averageOutcome(posts, field)
        return (
          <Statistic
            key={field}
            value={formatAverage(average)}
            label={OUTCOME_LABELS[field]}
            detail={formatCount(average.postCount, 'post')}
            isSelected={field === selectedField}
            onPress={onSelect && (() => onSelect(field))}
          />
        )
      })}
    </StatisticRow>
  )
}
