import { MAX_SET_DOCUMENT_BYTES } from '@app/constants/limits'
import { useAppStore } from '@app/hooks/storeHooks'
import { useDevice } from '@app/hooks/useDevice'
import { useTaskRunner } from '@app/hooks/useTaskRunner'
import { readSetDocument } from '@app/lib/setDocument'
import { createSetDrafts, type SetDraft } from '@app/lib/setDrafts'
import { runTaskAsync, type TaskOptions } from '@app/lib/task'
import { exceedsByteLimit, formatByteLimit, pickTextFile } from '@app/modules/fileTransfer'
import { useState } from 'react'

type ReadResult = { drafts?: SetDraft[]; unusedLines?: string[]; errorMessage?: string }

export type SetDocumentState = ReadResult & {
  progress: number | null
  readText: (text: string) => void
  readFile: () => void
  updateDraft: (index: number, changes: Partial<SetDraft>) => void
  reset: () => void
}

/** Reads pasted text or a picked file into editable drafts, without changing any data. */
export function useSetDocument(): SetDocumentState {
  const { files } = useDevice()
  const store = useAppStore()
  const { progress, startTask } = useTaskRunner()
  const [result, setResult] = useState<ReadResult>({})

  const parseText = async (text: string, options: TaskOptions): Promise<ReadResult> => {
    if (exceedsByteLimit(text, MAX_SET_DOCUMENT_BYTES)) {
      return {
        errorMessage: `The text is over the limit of ${formatByteLimit(MAX_SET_DOCUMENT_BYTES)}.`,
      }
    }
    const { sets, unusedLines, errorMessage } = await runTaskAsync(readSetDocument(text), options)
    return errorMessage
      ? { errorMessage }
      : { drafts: createSetDrafts(sets, store.getState().sets), unusedLines }
  }
  const parseFile = async (options: TaskOptions): Promise<ReadResult | null> => {
    const file = await pickTextFile(files, MAX_SET_DOCUMENT_BYTES)
    return file && 'text' in file ? parseText(file.text, options) : file
  }
  const startReading = (read: (options: TaskOptions) => Promise<ReadResult | null>): void =>
    void startTask(read).then(nextResult => nextResult && setResult(nextResult))

  return {
    ...result,
    progress,
    readText: text => startReading(options => parseText(text, options)),
    readFile: () => startReading(parseFile),
    updateDraft: (index, changes) =>
      setResult(current => ({
        ...current,
        drafts: current.drafts?.map((draft, draftIndex) =>
          draftIndex === index ? { ...draft, ...changes } : draft,
        ),
      })),
    reset: () => setResult({}),
  }
}
