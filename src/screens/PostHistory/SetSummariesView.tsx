import { AppText } from '@app/components/AppText'
import { Button } from '@app/components/Button'
import { Card } from '@app/components/Card'
import { VirtualList } from '@app/components/CardList'
import { EmptyState } from '@app/components/EmptyState'
import { OutcomeAverageRow } from '@app/components/OutcomeAverageRow'
import { Row } from '@app/components/Stack'
import { CARD_GAP } from '@app/constants/layout'
import { useAppSelector } from '@app/hooks/storeHooks'
import { useClock } from '@app/hooks/useClock'
import type { OutcomeField } from '@app/lib/models'
import { formatCount } from '@app/lib/text'
import type { SetUsage } from '@app/lib/usage'
import { selectSetUsages } from '@app/modules/selectors'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { OutcomeChart } from './OutcomeChart'

type Props = { viewSwitch: ReactElement; onShowPosts: (setId: string | null) => void }

/** Each used set with its averages. Tapping an average charts that outcome. */
export function SetSummariesView({ viewSwitch, onShowPosts }: Props): ReactElement {
  const usages = useAppSelector(selectSetUsages)
  const { today } = useClock()
  const [chart, setChart] = useState<{ setId?: string; field: OutcomeField }>({
    setId: usages[0]?.set.id,
    field: 'likes',
  })

  const renderRow = ({ set, posts }: SetUsage): ReactElement => {
    const chartField = chart.setId === set.id ? chart.field : undefined
    const useCount = formatCount(posts.length, 'use')
    return (
      <Card style={styles.card}>
        <Row style={styles.titleRow}>
          <AppText variant="title" color="primary" role="heading" style={styles.name}>
            {set.name}
          </AppText>
          <Button
            isSmall
            mode="text"
            label={useCount}
            aria-label={`${useCount} of ${set.name}`}
            onPress={() => onShowPosts(set.id)}
          />
        </Row>
        <OutcomeAverageRow
          posts={posts}
          selectedField={chartField}
          onSelect={field => setChart({ setId: set.id, field })}
        />
        {chartField && <OutcomeChart posts={posts} field={chartField} today={today} />}
      </Card>
    )
  }
  return (
    <VirtualList
      items={usages}
      getKey={({ set }) => set.id}
      renderRow={renderRow}
      header={
        <>
          {viewSwitch}
          {usages.length > 0 && (
            <AppText variant="secondary" style={styles.hint}>
              Averages per post. Tap one to chart it.
            </AppText>
          )}
        </>
      }
      emptyState={
        <EmptyState
          illustration="chart-bar"
          title="No sets used yet"
          message="Choose a set in a post to see its averages here."
        >
          <Button mode="surface" label="Show the posts" onPress={() => onShowPosts(null)} />
        </EmptyState>
      }
    />
  )
}

const styles = StyleSheet.create({
  card: { marginBottom: CARD_GAP, paddingTop: 6 },
  titleRow: { marginBottom: -8, marginRight: -4 },
  name: { flex: 1, paddingVertical: 6 },
  hint: { paddingHorizontal: 4 },
})
