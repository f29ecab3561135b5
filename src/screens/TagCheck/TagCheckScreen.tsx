import { AppText } from '@app/components/AppText'
import { Card, CardGroup } from '@app/components/Card'
import { InvalidTokenList } from '@app/components/InvalidTokenList'
import { Notice } from '@app/components/Notice'
import { Screen } from '@app/components/Screen'
import { ScrollContent } from '@app/components/ScrollContent'
import { SectionHeader } from '@app/components/SectionHeader'
import { Statistic, StatisticRow } from '@app/components/Statistic'
import { SwitchRow } from '@app/components/SwitchRow'
import { TagChip } from '@app/components/TagChip'
import { ChipWrap } from '@app/components/TagChips'
import { TAG_INPUT_PROPS, TextField } from '@app/components/TextField'
import { MAX_TAGS_PER_SET } from '@app/constants/limits'
import { ADVISORY_MESSAGE } from '@app/constants/messages'
import { validatePasteLength } from '@app/lib/cleanTags'
import { parseTags } from '@app/lib/tagParser'
import { countCodePoints, formatNumber } from '@app/lib/text'
import countBy from 'lodash/countBy'
import { useDeferredValue, useMemo, useState, type ReactElement } from 'react'

function DuplicateChips({ duplicateTags }: { duplicateTags: string[] }): ReactElement {
  const repeatCounts = Object.entries(countBy(duplicateTags))
  const hiddenCount = repeatCounts.length - MAX_TAGS_PER_SET
  return (
    <ChipWrap>
      {repeatCounts.slice(0, MAX_TAGS_PER_SET).map(([tag, repeatCount]) => (
        <TagChip key={tag} tone="caution" label={`${tag} ×${formatNumber(repeatCount + 1)}`} />
      ))}
      {hiddenCount > 0 && (
        <AppText variant="secondary">and {formatNumber(hiddenCount)} more</AppText>
      )}
    </ChipWrap>
  )
}

/** Counts the tags and characters of any text, and lists its invalid and repeated tokens. */
export function TagCheckScreen(): ReactElement {
  const [typedText, setTypedText] = useState('')
  const [ignorePlainWords, setIgnorePlainWords] = useState(false)
  const text = useDeferredValue(typedText)
  const errorMessage = validatePasteLength(text)
  const { tags, duplicateTags, invalidTokens, hasPlainWords } = useMemo(
    () => parseTags(errorMessage ? '' : text, { ignorePlainWords }),
    [errorMessage, text, ignorePlainWords],
  )
  return (
    <Screen title="Tag check">
      <ScrollContent>
        <Notice tone="warning" message={ADVISORY_MESSAGE} />
        <Card>
          <TextField
            {...TAG_INPUT_PROPS}
            label="Paste a caption or tags"
            lineCount={4}
            value={typedText}
            onChangeText={setTypedText}
            errorMessage={errorMessage}
          />
          {!errorMessage && (
            <StatisticRow>
              <Statistic value={formatNumber(tags.length)} label="Tags" />
              <Statistic value={formatNumber(countCodePoints(text))} label="Characters" />
              <Statistic value={formatNumber(invalidTokens.length)} label="Invalid" />
              <Statistic value={formatNumber(duplicateTags.length)} label="Duplicates" />
            </StatisticRow>
          )}
        </Card>
        {(hasPlainWords || ignorePlainWords) && (
          <CardGroup>
            <SwitchRow
              title="Count only #tags"
              subtitle="Plain words count as tags unless this is on"
              isOn={ignorePlainWords}
              onToggle={() => setIgnorePlainWords(!ignorePlainWords)}
            />
          </CardGroup>
        )}
        {invalidTokens.length > 0 && (
          <>
            <SectionHeader title="Invalid tags" />
            <Card>
              <InvalidTokenList invalidTokens={invalidTokens} />
            </Card>
          </>
        )}
        {duplicateTags.length > 0 && (
          <>
            <SectionHeader title="Duplicate tags" />
            <Card>
              <DuplicateChips duplicateTags={duplicateTags} />
            </Card>
          </>
        )}
      </ScrollContent>
    </Screen>
  )
}
