import { AppText } from '@app/components/AppText'
import { Button } from '@app/components/Button'
import { IconButton } from '@app/components/IconButton'
import { Column, Row } from '@app/components/Stack'
import { ICONS } from '@app/constants/icons'
import { CARD_PADDING } from '@app/constants/layout'
import { NO_SET_LABEL } from '@app/constants/messages'
import { useIsCompact } from '@app/hooks/useIsCompact'
import { useSet } from '@app/hooks/useSets'
import type { CarriedTag } from '@app/lib/echoCut'
import { formatCount } from '@app/lib/text'
import type { ReactElement } from 'react'
import { StyleSheet } from 'react-native'

type Props = { carriedTag: CarriedTag; label: string; onKeep: () => void; onAlwaysKeep: () => void }

export function CarriedRow({ carriedTag, label, onKeep, onAlwaysKeep }: Props): ReactElement {
  const lastSetName = useSet(carriedTag.lastSetId)?.name ?? NO_SET_LABEL
  const isCompact = useIsCompact()
  const tagText = (
    <AppText variant="label" color="onCarriedContainer" style={styles.tag}>
      {label}
    </AppText>
  )
  return (
    <Column style={styles.row}>
      {isCompact && tagText}
      <Row gap={2}>
        <Column isFlexible gap={1}>
          {!isCompact && tagText}
          <AppText variant="secondary">
            In {formatCount(carriedTag.postCount, 'post')} · last with {lastSetName}
          </AppText>
        </Column>
        <IconButton icon={ICONS.alwaysKeep} label={`Always keep ${label}`} onPress={onAlwaysKeep} />
        <Button isSmall mode="tonal" label="Keep" aria-label={`Keep ${label}`} onPress={onKeep} />
      </Row>
    </Column>
  )
}

const styles = StyleSheet.create({
  row: { paddingLeft: CARD_PADDING, paddingRight: 12, paddingVertical: 8 },
  tag: { textDecorationLine: 'line-through' },
})
