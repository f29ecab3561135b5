import { Card } from '@app/components/Card'
import { FormField } from '@app/components/FormField'
import { SectionHeader } from '@app/components/SectionHeader'
import { Row } from '@app/components/Stack'
import { CARD_GAP } from '@app/constants/layout'
import { OUTCOME_FIELDS } from '@app/lib/models'
import { OUTCOME_LABELS } from '@app/lib/outcomes'
import type { PostFormValues } from '@app/lib/postForm'
import type { ReactElement } from 'react'
import type { UseFormReturn } from 'react-hook-form'
import { StyleSheet, View } from 'react-native'

export function OutcomeCard({
  form: { control, setFocus },
}: {
  form: UseFormReturn<PostFormValues>
}): ReactElement {
  return (
    <>
      <SectionHeader title="Outcomes" detail="Optional" />
      <Card>
        <Row wraps gap={CARD_GAP} style={styles.grid}>
          {OUTCOME_FIELDS.map((field, index) => (
            <View key={field} style={styles.cell}>
              <FormField
                control={control}
                name={field}
                label={OUTCOME_LABELS[field]}
                inputMode="numeric"
                returnKeyType="next"
                submitBehavior="submit"
                onSubmitEditing={() => setFocus(OUTCOME_FIELDS[index + 1] ?? 'note')}
              />
            </View>
          ))}
        </Row>
        <FormField control={control} name="note" label="Note" lineCount={1} />
      </Card>
    </>
  )
}

const styles = StyleSheet.create({
  grid: { alignItems: 'flex-start', rowGap: CARD_GAP },
  cell: { flexGrow: 1, flexBasis: '40%' },
})
