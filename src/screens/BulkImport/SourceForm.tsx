import { AppText } from '@app/components/AppText'
import { BottomBar } from '@app/components/BottomBar'
import { Button } from '@app/components/Button'
import { Card, CardGroup } from '@app/components/Card'
import { IconBadge } from '@app/components/IconBadge'
import { ListRow } from '@app/components/ListRow'
import { Notice } from '@app/components/Notice'
import { ProgressCard } from '@app/components/ProgressCard'
import { ScrollContent } from '@app/components/ScrollContent'
import { TAG_INPUT_PROPS, TextField } from '@app/components/TextField'
import type { ReactElement } from 'react'
import type { SetDocumentState } from './useSetDocument'

type Props = { text: string; onTextChange: (text: string) => void; document: SetDocumentState }

const EXAMPLE_TEXT = 'Bread days\n#sourdough #opencrumb\n\nCoffee: #pourover #flatwhite'

export function SourceForm({ text, onTextChange, document }: Props): ReactElement {
  const { errorMessage, progress, readText, readFile } = document
  return (
    <>
      <ScrollContent>
        {progress !== null && <ProgressCard label="Looking for sets" progress={progress} />}
        {progress === null && errorMessage && <Notice tone="error" message={errorMessage} />}
        <Card>
          <TextField
            {...TAG_INPUT_PROPS}
            label="Paste your notes"
            placeholder={EXAMPLE_TEXT}
            lineCount={7}
            value={text}
            onChangeText={onTextChange}
          />
          <AppText variant="secondary">
            Headings, lists and tables all work. You’ll see every set before it’s saved.
          </AppText>
        </Card>
        <CardGroup>
          <ListRow
            leading={<IconBadge icon="file-outline" />}
            title="Choose a file"
            subtitle="Text, Markdown, CSV, TSV or JSON"
            onPress={readFile}
          />
        </CardGroup>
      </ScrollContent>
      <BottomBar>
        <Button
          label="Find sets"
          disabled={text.trim() === '' || progress !== null}
          onPress={() => readText(text)}
        />
      </BottomBar>
    </>
  )
}
