import { INVALID_REASON_LABELS, suggestCorrection, type InvalidToken } from '@app/lib/tagParser'
import { abbreviateText, formatNumber } from '@app/lib/text'
import uniqBy from 'lodash/uniqBy'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from './AppText'
import { Button } from './Button'
import { Column, Row } from './Stack'
import { TagChip } from './TagChip'

type Props = {
  invalidTokens: readonly InvalidToken[]
  onCorrect?: (invalidToken: InvalidToken, correction: string) => void
}

const INITIAL_ROW_COUNT = 5
const ADDED_ROW_COUNT = 25

/** Lists each distinct token with its reason and, given `onCorrect`, its correction. */
export function InvalidTokenList({ invalidTokens, onCorrect }: Props): ReactElement | null {
  const [rowCount, setRowCount] = useState(INITIAL_ROW_COUNT)
  const distinctTokens = uniqBy(invalidTokens, ({ token }) => token)
  const hiddenCount = distinctTokens.length - rowCount
  if (distinctTokens.length === 0) return null
  return (
    <Column gap={8}>
      {distinctTokens.slice(0, rowCount).map(invalidToken => {
        const correction = onCorrect && suggestCorrection(invalidToken)
        return (
          <Row key={invalidToken.token}>
            <Row isFlexible wraps style={styles.description}>
              <TagChip tone="invalid" label={abbreviateText(invalidToken.token)} />
              <AppText variant="secondary">{INVALID_REASON_LABELS[invalidToken.reason]}</AppText>
            </Row>
            {correction ? (
              <Button
                isSmall
                mode="text"
                label={`Use ${abbreviateText(correction)}`}
                onPress={() => onCorrect(invalidToken, correction)}
                style={styles.correction}
              />
            ) : null}
          </Row>
        )
      })}
      {hiddenCount > 0 && (
        <Button
          isSmall
          mode="text"
          label={`Show more (${formatNumber(hiddenCount)})`}
          onPress={() => setRowCount(rowCount + ADDED_ROW_COUNT)}
        />
      )}
    </Column>
  )
}

const styles = StyleSheet.create({
  description: { rowGap: 2 },
  correction: { maxWidth: '50%', alignSelf: 'flex-start', marginTop: -6 },
})
