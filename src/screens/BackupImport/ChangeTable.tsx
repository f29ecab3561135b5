import { AppText } from '@app/components/AppText'
import { Card } from '@app/components/Card'
import { Row } from '@app/components/Stack'
import type { ImportPlan } from '@app/lib/backup/importPlan'
import { formatNumber } from '@app/lib/text'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

const ROWS = [
  { field: 'sets', label: 'Sets' },
  { field: 'posts', label: 'Posts' },
  { field: 'plan', label: 'Planned days' },
] as const

const COLUMNS = [
  { field: 'addedCount', label: 'Added' },
  { field: 'updatedCount', label: 'Updated' },
  { field: 'removedCount', label: 'Removed' },
] as const

export function ChangeTable({ changes }: Pick<ImportPlan, 'changes'>): ReactElement {
  return (
    <Card>
      <Row gap={2} aria-hidden>
        <AppText style={styles.rowLabel}> </AppText>
        {COLUMNS.map(({ label }) => (
          <AppText key={label} variant="caption" style={styles.cell}>
            {label}
          </AppText>
        ))}
      </Row>
      {ROWS.map(row => {
        const counts = changes[row.field]
        const spokenCounts = COLUMNS.map(
          ({ field, label }) => `${formatNumber(counts[field])} ${label.toLowerCase()}`,
        )
        return (
          <Row
            key={row.field}
            gap={2}
            accessible
            role="group"
            aria-label={`${row.label}: ${spokenCounts.join(', ')}`}
          >
            <AppText style={styles.rowLabel}>{row.label}</AppText>
            {COLUMNS.map(({ field }) => (
              <AppText
                key={field}
                variant="label"
                color={field === 'removedCount' && counts[field] > 0 ? 'error' : undefined}
                style={styles.cell}
              >
                {formatNumber(counts[field])}
              </AppText>
            ))}
          </Row>
        )
      })}
    </Card>
  )
}

const styles = StyleSheet.create({ rowLabel: { flex: 1.1 }, cell: { flex: 1, textAlign: 'right' } })
