import { MAX_ECHO_WINDOW, MIN_ECHO_WINDOW } from '@app/constants/limits'
import { formatCount } from '@app/lib/text'
import type { ReactElement } from 'react'
import { StepperRow } from './StepperRow'

type Props = { value: number; subtitle: string; onChange: (value: number) => void }

export function EchoWindowRow(props: Props): ReactElement {
  return (
    <StepperRow
      name="window"
      minimum={MIN_ECHO_WINDOW}
      maximum={MAX_ECHO_WINDOW}
      formatValue={value => `Last ${formatCount(value, 'post')}`}
      {...props}
    />
  )
}
