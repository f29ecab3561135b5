/** A set as a document states it. `name` is empty if the document gives none. */
export type RawSet = { name: string; tagTexts: string[]; notes?: string }

export type RawDocument = { sets: RawSet[]; unusedLines: string[] }

/** The document is ambiguous or damaged. The message is for the user. */
export class DocumentError extends Error {}
