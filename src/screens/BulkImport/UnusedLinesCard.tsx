import { AppText } from '@app/components/AppText'
import { Button } from '@app/components/Button'
import { CardGroup } from '@app/components/Card'
import { Icon } from '@app/components/Icon'
import { ListRow } from '@app/components/ListRow'
import { Column } from '@app/components/Stack'
import { CARD_PADDING } from '@app/constants/layout'
import { abbreviateText, formatCount } from '@app/lib/text'
import { useState, type ReactElement } from 'react'
import { StyleSheet } from 'react-native'

const PAGE_SIZE = 30
const MAX_EXPANDED_LINE_COUNT = 3
const MAX_LINE_LENGTH = 200

/** The lines of the document that are neither a name nor tags. A few start expanded. */
export function UnusedLinesCard({ lines }: { lines: string[] }): ReactElement {
  const [shownCount, setShownCount] = useState(
    lines.length <= MAX_EXPANDED_LINE_COUNT ? PAGE_SIZE : 0,
  )
  const isExpanded = shownCount > 0
  return (
    <CardGroup>
      <ListRow
        aria-expanded={isExpanded}
        title={`${formatCount(lines.length, 'line')} not used`}
        trailing={<Icon name={isExpanded ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setShownCount(isExpanded ? 0 : PAGE_SIZE)}
      />
      {isExpanded && (
        <Column gap={6} style={styles.lines}>
          {lines.slice(0, shownCount).map((line, index) => (
            <AppText key={index} variant="secondary">
              {abbreviateText(line, MAX_LINE_LENGTH)}
            </AppText>
          ))}
          {lines.length > shownCount && (
            <Button
              isSmall
              mode="text"
              label="Show more lines"
              onPress={() => setShownCount(shownCount + PAGE_SIZE)}
            />
          )}
        </Column>
      )}
    </CardGroup>
  )
}

const styles = StyleSheet.create({
  lines: { paddingHorizontal: CARD_PADDING, paddingVertical: 12 },
})
