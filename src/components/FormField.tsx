import type { ReactElement } from 'react'
import {
  useController,
  type Control,
  type FieldPathByValue,
  type FieldValues,
} from 'react-hook-form'
import { TextField, type TextFieldProps } from './TextField'

type Props<Values extends FieldValues> = TextFieldProps & {
  control: Control<Values>
  name: FieldPathByValue<Values, string>
}

/** A TextField bound to a form. A keystroke renders only this field. */
export function FormField<Values extends FieldValues>({
  control,
  name,
  ...props
}: Props<Values>): ReactElement {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name })
  return (
    <TextField
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      errorMessage={fieldState.error?.message}
      {...props}
    />
  )
}
