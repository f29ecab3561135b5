import { useNavigation } from '@react-navigation/native'
import type { ReactElement } from 'react'
import { Button } from './Button'
import { EmptyState } from './EmptyState'
import { Screen } from './Screen'
import { ScrollContent } from './ScrollContent'

/** Shown in place of a screen whose set was deleted while it was further back in the stack. */
export function MissingSetScreen(): ReactElement {
  const navigation = useNavigation()
  return (
    <Screen title="Set">
      <ScrollContent>
        <EmptyState
          illustration="pound"
          title="Set deleted"
          message="This set is no longer in your library."
        >
          <Button label="Go back" onPress={() => navigation.goBack()} />
        </EmptyState>
      </ScrollContent>
    </Screen>
  )
}
