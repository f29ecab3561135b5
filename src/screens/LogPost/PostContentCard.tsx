import { Button } from '@app/components/Button'
import { Card } from '@app/components/Card'
import { FormField } from '@app/components/FormField'
import { Row } from '@app/components/Stack'
import { TagChipButton } from '@app/components/TagChip'
import { TAG_INPUT_PROPS } from '@app/components/TextField'
import { useAppSelector } from '@app/hooks/storeHooks'
import { validatePasteLength } from '@app/lib/cleanTags'
import { formatTagText, type PostFormValues } from '@app/lib/postForm'
import { parseTags } from '@app/lib/tagParser'
import { selectPlatforms } from '@app/modules/selectors'
import { useMemo, type ReactElement } from 'react'
import { useWatch, type UseFormReturn } from 'react-hook-form'
import { StyleSheet } from 'react-native'

type Props = { form: UseFormReturn<PostFormValues> }

const SHOWN_PLATFORM_COUNT = 8
const SET_VALUE_OPTIONS = { shouldDirty: true, shouldValidate: true }

/** The tags, platform and caption length of the post. */
export function PostContentCard({ form: { control, setValue } }: Props): ReactElement {
  const [tagText, platform] = useWatch({ control, name: ['tagText', 'platform'] })
  const platforms = useAppSelector(selectPlatforms).slice(0, SHOWN_PLATFORM_COUNT)
  const hasPlainWords = useMemo(
    () => !validatePasteLength(tagText) && parseTags(tagText).hasPlainWords,
    [tagText],
  )
  const keepOnlyHashtags = (): void => {
    const parsed = parseTags(tagText, { ignorePlainWords: true })
    const invalidTexts = parsed.invalidTokens.map(({ token }) => token)
    setValue('tagText', [formatTagText(parsed, true), ...invalidTexts].join(' '), SET_VALUE_OPTIONS)
  }
  return (
    <Card>
      <FormField
        {...TAG_INPUT_PROPS}
        control={control}
        name="tagText"
        label="Tags posted"
        lineCount={3}
      />
      {hasPlainWords && (
        <Button
          isSmall
          mode="tonal"
          icon="pound"
          label="Keep only #tags"
          onPress={keepOnlyHashtags}
        />
      )}
      <FormField
        control={control}
        name="platform"
        label="Platform"
        autoCapitalize="words"
        autoCorrect={false}
        returnKeyType="done"
      />
      {platforms.length > 0 && (
        <Row wraps style={styles.platforms}>
          {platforms.map(label => (
            <TagChipButton
              key={label}
              role="radio"
              aria-checked={label === platform}
              label={label}
              tone={label === platform ? 'filled' : 'outlined'}
              onPress={() => setValue('platform', label, SET_VALUE_OPTIONS)}
            />
          ))}
        </Row>
      )}
      <FormField
        control={control}
        name="captionLength"
        label="Caption length"
        inputMode="numeric"
        returnKeyType="done"
      />
    </Card>
  )
}

const styles = StyleSheet.create({ platforms: { marginVertical: -6 } })
