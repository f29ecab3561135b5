import { AppText } from '@app/components/AppText'
import { Card } from '@app/components/Card'
import { CreateSetButton } from '@app/components/CreateSetButton'
import { FormField } from '@app/components/FormField'
import { FormScreen } from '@app/components/Screen'
import { SearchField } from '@app/components/SearchField'
import { SectionHeader } from '@app/components/SectionHeader'
import { SetOptionList } from '@app/components/SetOptionList'
import { TagChipButton } from '@app/components/TagChip'
import { CHIP_GAP, MIN_TOUCH_SIZE } from '@app/constants/layout'
import { MAX_PLAN_NOTE_LENGTH } from '@app/constants/limits'
import { useAppDispatch, useAppSelector } from '@app/hooks/storeHooks'
import { useClock } from '@app/hooks/useClock'
import { useDevice } from '@app/hooks/useDevice'
import { useFormExit } from '@app/hooks/useFormExit'
import { useSets } from '@app/hooks/useSets'
import { formatCompactDate } from '@app/lib/dateFormat'
import { createMaxLengthSchema } from '@app/lib/formSchemas'
import { abbreviateText } from '@app/lib/text'
import { planDay } from '@app/modules/planThunks'
import { selectPlanByDate } from '@app/modules/selectors'
import type { StackProps } from '@app/navigation/routes'
import { zodResolver } from '@hookform/resolvers/zod'
import xor from 'lodash/xor'
import { useState, type ReactElement } from 'react'
import { useController, useForm } from 'react-hook-form'
import { ScrollView, StyleSheet } from 'react-native'
import * as z from 'zod/mini'

const planDaySchema = z.object({
  setIds: z.array(z.string()),
  note: createMaxLengthSchema(MAX_PLAN_NOTE_LENGTH),
})

/** Chooses the sets and writes the note of one day. */
export function PlanDayScreen({ navigation, route }: StackProps<'PlanDay'>): ReactElement {
  const { date } = route.params
  const dispatch = useAppDispatch()
  const device = useDevice()
  const { today } = useClock()
  const entry = useAppSelector(state => selectPlanByDate(state).get(date))
  const [query, setQuery] = useState('')
  const {
    control,
    handleSubmit,
    formState: { isDirty },
  } = useForm({
    mode: 'onChange',
    resolver: zodResolver(planDaySchema),
    defaultValues: { setIds: entry?.setIds ?? [], note: entry?.note ?? '' },
  })
  const { field: setIds } = useController({ control, name: 'setIds' })
  const chosenSets = useSets(setIds.value)
  const exitForm = useFormExit(isDirty)

  const toggleSet = (setId: string): void => setIds.onChange(xor(setIds.value, [setId]))
  const saveDay = (values: z.infer<typeof planDaySchema>): void =>
    exitForm(() => {
      if (isDirty) dispatch(planDay({ date, setIds: values.setIds, note: values.note.trim() }))
      device.playHaptic('success')
      navigation.goBack()
    })
  const header = (
    <>
      <Card style={styles.card}>
        <FormField control={control} name="note" label="Note for the day" lineCount={1} />
        {/* One line of fixed height, so that choosing a set does not move the rows below. */}
        <ScrollView
          horizontal
          keyboardShouldPersistTaps="handled"
          contentContainerStyle={styles.chosenSets}
        >
          {chosenSets.length === 0 && (
            <AppText color="onSurfaceVariant">No sets for this day yet</AppText>
          )}
          {chosenSets.map(set => (
            <TagChipButton
              key={set.id}
              label={abbreviateText(set.name)}
              icon="close"
              aria-label={`Remove ${set.name}`}
              onPress={() => toggleSet(set.id)}
            />
          ))}
        </ScrollView>
      </Card>
      <SectionHeader title="Sets" detail={`${chosenSets.length} chosen`} />
    </>
  )
  return (
    <FormScreen
      title={formatCompactDate(date, today)}
      onSave={() => void handleSubmit(saveDay)()}
      searchField={<SearchField label="Search sets" value={query} onChange={setQuery} />}
    >
      <SetOptionList
        query={query}
        onClearQuery={() => setQuery('')}
        selectedSetIds={setIds.value}
        allowsSeveral
        onPress={toggleSet}
        header={header}
        emptyAction={<CreateSetButton />}
      />
    </FormScreen>
  )
}

const styles = StyleSheet.create({
  card: { gap: 6, paddingBottom: 6 },
  chosenSets: { minHeight: MIN_TOUCH_SIZE, alignItems: 'center', gap: CHIP_GAP },
})
