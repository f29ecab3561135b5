import { useSetActions } from '@app/hooks/useSetActions'
import type { ReactElement } from 'react'
import { Button } from './Button'

export function CreateSetButton(): ReactElement {
  const { openNewSet } = useSetActions()
  return <Button icon="plus" label="Create set" onPress={() => openNewSet()} />
}
