import { AppText } from '@app/components/AppText'
import { ListRow } from '@app/components/ListRow'
import { Column } from '@app/components/Stack'
import { useAppSelector } from '@app/hooks/storeHooks'
import { formatRelativeDate } from '@app/lib/dateFormat'
import type { OutcomeField } from '@app/lib/models'
import { averageOutcome, formatAverage } from '@app/lib/outcomes'
import { findSpellings, spellTag } from '@app/lib/spellings'
import { type TagUsage } from '@app/lib/tagHistory'
import { formatCount } from '@app/lib/text'
import { getLastPostedAt } from '@app/lib/usage'
import { selectSets } from '@app/modules/selectors'
import { useNavigation } from '@react-navigation/native'
import { type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

import { memo } from 'react'

/** `shownField` is the outcome whose average the row shows. */
type Props = { usage: TagUsage; shownField: OutcomeField; now: string; today: string }

export const TagUsageRow = memo(function TagUsageRow({
  usage,
  shownField,
  now,
  today,
}: Props): ReactElement {
  const { tag, posts, setCount } = usage
  const navigation = useNavigation()
  const sets = useAppSelector(selectSets)
  const showCapitals = useAppSelector(state => state.settings.showCapitals)
  const lastPostedAt = getLastPostedAt(posts, now)
  const average = averageOutcome(posts, shownField)
  const details = [
    posts.length > 0 ? formatCount(posts.length, 'post') : 'Never posted',
    lastPostedAt && `latest ${formatRelativeDate(lastPostedAt, today)}`,
    `in ${formatCount(setCount, 'set')}`,
  ]
  const label = showCapitals
    ? spellTag(tag, findSpellings(tag, sets) ?? findSpellings(tag, posts))
    : tag
  const spokenAverage =
    average.value !== null &&
    `average ${shownField} ${formatAverage(average)} over ${formatCount(average.postCount, 'post')}`
  const averageSummary = (
    <Column style={styles.average}>
      <AppText variant="label">{formatAverage(average)}</AppText>
      <AppText variant="caption">avg {shownField}</AppText>
      <AppText variant="caption">{formatCount(average.postCount, 'post')}</AppText>
    </Column>
  )
  return (
    <ListRow
      aria-label={[label, ...details, spokenAverage].filter(Boolean).join(', ')}
      title={label}
      titleVariant="label"
      titleColor="primary"
      subtitle={details.filter(Boolean).join(' · ')}
      trailing={average.value === null ? undefined : averageSummary}
      onPress={() => navigation.navigate('TagDetail', { tag })}
    />
  )
})

const styles = StyleSheet.create({ average: { alignItems: 'flex-end' } })
