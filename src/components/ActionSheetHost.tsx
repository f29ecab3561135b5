import { CARD_PADDING } from '@app/constants/layout'
import {
  ActionSheetContext,
  type ActionSheetRequest,
  type SheetAction,
} from '@app/hooks/useActionSheet'
import uniqueId from 'lodash/uniqueId'
import { useCallback, useState, type ReactElement, type ReactNode } from 'react'
import { StyleSheet } from 'react-native'
import { AppText } from './AppText'
import { Button } from './Button'
import { Icon } from './Icon'
import { IconBadge } from './IconBadge'
import { ListRow } from './ListRow'
import { RadioRow } from './RadioRow'
import { Sheet } from './Sheet'
import { Column, Row } from './Stack'

function SheetOption({
  label,
  icon,
  isDestructive,
  isSelected,
  onPress,
}: SheetAction): ReactElement {
  if (isSelected !== undefined)
    return <RadioRow title={label} isSelected={isSelected} onPress={onPress} />
  const color = isDestructive ? 'error' : undefined
  return (
    <ListRow
      title={label}
      titleColor={color}
      leading={icon && <Icon name={icon} color={color} />}
      trailing={null}
      onPress={onPress}
    />
  )
}

function ActionSheet({
  request,
  onClose,
}: {
  request: ActionSheetRequest
  onClose: () => void
}): ReactElement {
  const { title, message, icon, options, buttons, cancelLabel = 'Cancel' } = request
  const runAction = (action: SheetAction): void => {
    onClose()
    action.onPress()
  }
  return (
    <Sheet label={title} onClose={onClose}>
      <Row gap={12} style={styles.heading}>
        {icon && <IconBadge icon={icon} />}
        <Column isFlexible gap={2}>
          <AppText variant="headline" role="heading">
            {title}
          </AppText>
          {message ? (
            <AppText variant="chip" color="onSurfaceVariant">
              {message}
            </AppText>
          ) : null}
        </Column>
      </Row>
      {options?.map(option => (
        <SheetOption key={option.label} {...option} onPress={() => runAction(option)} />
      ))}
      {buttons && (
        <Column gap={8} style={styles.buttons}>
          {buttons.map((button, index) => (
            <Button
              key={button.label}
              label={button.label}
              mode={button.isDestructive ? 'destructive' : index === 0 ? 'filled' : 'tonal'}
              onPress={() => runAction(button)}
            />
          ))}
          <Button mode="text" label={cancelLabel} onPress={onClose} />
        </Column>
      )}
    </Sheet>
  )
}

export function ActionSheetHost({ children }: { children: ReactNode }): ReactElement {
  const [request, setRequest] = useState<(ActionSheetRequest & { key: string }) | null>(null)
  const showActionSheet = useCallback(
    (nextRequest: ActionSheetRequest) => setRequest({ ...nextRequest, key: uniqueId() }),
    [],
  )
  const closeSheet = useCallback(() => setRequest(null), [])
  return (
    <ActionSheetContext value={showActionSheet}>
      <Column
        isFlexible
        importantForAccessibility={request ? 'no-hide-descendants' : 'auto'}
        accessibilityElementsHidden={request !== null}
      >
        {children}
      </Column>
      {request && <ActionSheet key={request.key} request={request} onClose={closeSheet} />}
    </ActionSheetContext>
  )
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: CARD_PADDING, paddingBottom: 8 },
  buttons: { paddingHorizontal: CARD_PADDING, paddingTop: 8 },
})
