import { AppText } from '@app/components/AppText'
import { Button } from '@app/components/Button'
import { Card } from '@app/components/Card'
import { FormField } from '@app/components/FormField'
import { InvalidTokenList } from '@app/components/InvalidTokenList'
import { Notice } from '@app/components/Notice'
import { Column, Row } from '@app/components/Stack'
import { TAG_INPUT_PROPS } from '@app/components/TextField'
import { MAX_TAGS_PER_SET } from '@app/constants/limits'
import { useAnnouncement } from '@app/hooks/useAnnouncement'
import { formatCleanSummary } from '@app/lib/cleanTags'
import { formatCount } from '@app/lib/text'
import type { ReactElement } from 'react'
import { useWatch, type Control } from 'react-hook-form'
import type { SetFormValues } from './setForm'
import type { TagEditor } from './useTagEditor'

type Props = { control: Control<SetFormValues>; editor: TagEditor }

/** The paste box with Clean and the result of the last Clean. */
export function PasteCard({ control, editor }: Props): ReactElement {
  const pasteText = useWatch({ control, name: 'pasteText' })
  const { lastClean } = editor
  const summary = lastClean && formatCleanSummary(lastClean)
  const overflowCount = lastClean?.overflowTags.length ?? 0
  useAnnouncement(summary)
  return (
    <Card>
      <FormField
        {...TAG_INPUT_PROPS}
        control={control}
        name="pasteText"
        label="Paste or type tags"
        lineCount={2}
      />
      <Row>
        <Column isFlexible>
          <AppText variant="secondary" color={summary ? 'onSurface' : undefined}>
            {summary ?? 'Clean adds them to the list and drops repeats.'}
          </AppText>
        </Column>
        <Button
          isSmall
          mode="tonal"
          icon="broom"
          label="Clean"
          disabled={pasteText.trim() === ''}
          onPress={() => editor.cleanText(pasteText)}
        />
      </Row>
      {overflowCount > 0 && (
        <Notice
          tone="warning"
          message={`A set holds up to ${MAX_TAGS_PER_SET} tags. ${formatCount(overflowCount, 'tag')} stayed in the box.`}
        />
      )}
      {lastClean?.hasPlainWords && (
        <Button
          isSmall
          mode="tonal"
          icon="pound"
          label="Keep only #tags"
          onPress={editor.keepOnlyHashtags}
        />
      )}
      {lastClean && (
        <InvalidTokenList
          invalidTokens={lastClean.invalidTokens}
          onCorrect={editor.applyCorrection}
        />
      )}
    </Card>
  )
}
