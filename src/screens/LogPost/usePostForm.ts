import { useAppSelector, useAppStore } from '@app/hooks/storeHooks'
import { useDevice } from '@app/hooks/useDevice'
import type { Spellings } from '@app/lib/models'
import {
  createPostFormValues,
  formatTagText,
  postFormSchema,
  readPostFormValues,
  type PostContent,
  type PostFormValues,
} from '@app/lib/postForm'
import { selectSet } from '@app/modules/selectors'
import { zodResolver } from '@hookform/resolvers/zod'
import { useState } from 'react'
import { useForm, type UseFormReturn } from 'react-hook-form'

export type PostForm = {
  form: UseFormReturn<PostFormValues>
  changeSet: (setId: string | null) => void
  /** Returns a handler that validates the form and passes its content to `onValid`. */
  createSubmitHandler: (onValid: (content: PostContent) => void) => () => void
}

export function usePostForm(source: Partial<PostContent>): PostForm {
  const device = useDevice()
  const store = useAppStore()
  const showCapitals = useAppSelector(state => state.settings.showCapitals)
  const [defaultValues] = useState(() =>
    createPostFormValues(
      { postedAt: device.getCurrentTime().toISOString(), ...source },
      showCapitals,
    ),
  )
  const [spellings, setSpellings] = useState<Spellings | undefined>(source.spellings)
  const form = useForm({ mode: 'onChange', resolver: zodResolver(postFormSchema), defaultValues })

  // The tags follow the set only while they are empty or still exactly the previous set's tags.
  const changeSet = (setId: string | null): void => {
    const previousSet = selectSet(store.getState(), form.getValues('setId'))
    const set = selectSet(store.getState(), setId)
    const tagText = form.getValues('tagText').trim()
    const isUnedited =
      tagText === '' || (previousSet && tagText === formatTagText(previousSet, showCapitals))
    form.setValue('setId', setId, { shouldDirty: true })
    if (!set || !isUnedited) return
    form.setValue('tagText', formatTagText(set, showCapitals), {
      shouldDirty: true,
      shouldValidate: true,
    })
    setSpellings(set.spellings)
  }

  return {
    form,
    changeSet,
    createSubmitHandler: onValid => () =>
      void form.handleSubmit(values => onValid(readPostFormValues(values, { spellings })))(),
  }
}
