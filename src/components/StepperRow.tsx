import { CARD_PADDING } from '@app/constants/layout'
import { useActionSheet } from '@app/hooks/useActionSheet'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { IconButton } from './IconButton'
import { ListRow } from './ListRow'
import { Column, Row } from './Stack'

type Props = {
  /** Names the number in the sheet of common values and in the spoken labels: "window". */
  name: string
  value: number
  minimum: number
  maximum: number
  formatValue: (value: number) => string
  subtitle?: string
  onChange: (value: number) => void
}

const COMMON_VALUES = [1, 3, 5, 10, 20, 30, 50]

/** Steps a number by one. Tapping its text offers common values. */
export function StepperRow({
  name,
  value,
  minimum,
  maximum,
  formatValue,
  subtitle,
  onChange,
}: Props): ReactElement {
  const showActionSheet = useActionSheet()
  const showCommonValues = (): void =>
    showActionSheet({
      title: `Choose the ${name}`,
      options: COMMON_VALUES.map(option => ({
        label: formatValue(option),
        isSelected: option === value,
        onPress: () => onChange(option),
      })),
    })
  return (
    <Row gap={4} style={styles.row}>
      <Column isFlexible>
        <ListRow
          title={formatValue(value)}
          subtitle={subtitle}
          trailing={null}
          onPress={showCommonValues}
        />
      </Column>
      <IconButton
        isTonal
        icon="minus"
        label={`Decrease the ${name}`}
        disabled={value <= minimum}
        onPress={() => onChange(value - 1)}
      />
      <IconButton
        isTonal
        icon="plus"
        label={`Increase the ${name}`}
        disabled={value >= maximum}
        onPress={() => onChange(value + 1)}
      />
    </Row>
  )
}

const styles = StyleSheet.create({ row: { paddingRight: CARD_PADDING - 2 } })
