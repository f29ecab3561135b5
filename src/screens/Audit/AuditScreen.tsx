import { AppText } from '@app/components/AppText'
import { Card, CardGroup } from '@app/components/Card'
import { CardList } from '@app/components/CardList'
import { ListRow, SetNameRow } from '@app/components/ListRow'
import { Screen } from '@app/components/Screen'
import { SectionHeader } from '@app/components/SectionHeader'
import { SetSelectorRow } from '@app/components/SetSelectorRow'
import { Statistic, StatisticRow } from '@app/components/Statistic'
import { ToolIntro } from '@app/components/ToolIntro'
import { ICONS } from '@app/constants/icons'
import { useAppSelector } from '@app/hooks/storeHooks'
import { useClock } from '@app/hooks/useClock'
import { useSet } from '@app/hooks/useSets'
import { findOverlaps, measureReuse, OVERLAP_SIMILARITY_PERCENT } from '@app/lib/audit'
import { formatShortDate } from '@app/lib/dateFormat'
import { getSimilarityPercent } from '@app/lib/similarity'
import { formatCount, formatNumber } from '@app/lib/text'
import { selectPosts, selectSets } from '@app/modules/selectors'
import type { StackProps } from '@app/navigation/routes'
import { useMemo, type ReactElement } from 'react'
import { CautionsCard } from './CautionsCard'

function ReuseCard({ setId }: { setId: string }): ReactElement {
  const { now, today } = useClock()
  const { last7DaysCount, last30DaysCount, lastUsedAt } = measureReuse(
    setId,
    useAppSelector(selectPosts),
    now,
  )
  return (
    <Card>
      <StatisticRow>
        <Statistic value={formatNumber(last7DaysCount)} label="Last 7 days" />
        <Statistic value={formatNumber(last30DaysCount)} label="Last 30 days" />
        <Statistic
          value={lastUsedAt ? formatShortDate(lastUsedAt, today) : 'Never'}
          label="Last used"
        />
      </StatisticRow>
    </Card>
  )
}

/** The cautions, the reuse and the overlap of one set. */
export function AuditScreen({ navigation, route }: StackProps<'Audit'>): ReactElement {
  const set = useSet(route.params.setId)
  const sets = useAppSelector(selectSets)
  const overlaps = useMemo(() => (set ? findOverlaps(set, sets) : []), [set, sets])

  const header = (
    <>
      <CardGroup>
        <SetSelectorRow set={set} onSelect={setId => navigation.setParams({ setId })} />
      </CardGroup>
      {set && (
        <>
          <SectionHeader title="Cautions" />
          <CautionsCard set={set} />
          <SectionHeader title="Reuse" detail="Logged posts" />
          <ReuseCard setId={set.id} />
          <SectionHeader title="Overlap" detail={`${OVERLAP_SIMILARITY_PERCENT}% or more`} />
        </>
      )}
    </>
  )
  const emptyState = set ? (
    <CardGroup>
      <ListRow title="No close overlap" subtitle="No other set shares that much with this one." />
    </CardGroup>
  ) : (
    <ToolIntro
      icon={ICONS.audit}
      title="Check one set"
      message="Choose a set to see its cautions, how often you use it and which sets it overlaps."
      requiredSetCount={1}
    />
  )
  return (
    <Screen title="Audit">
      <CardList
        items={overlaps}
        getKey={overlap => overlap.set.id}
        renderRow={overlap => (
          <SetNameRow
            aria-label={`Compare with ${overlap.set.name}, ${getSimilarityPercent(overlap)}% overlap`}
            title={overlap.set.name}
            subtitle={`${formatCount(overlap.sharedCount, 'shared tag')} · Tap to compare`}
            trailing={<AppText variant="statistic">{getSimilarityPercent(overlap)}%</AppText>}
            onPress={() =>
              navigation.navigate('Compare', { firstSetId: set?.id, secondSetId: overlap.set.id })
            }
          />
        )}
        header={header}
        emptyState={emptyState}
      />
    </Screen>
  )
}
