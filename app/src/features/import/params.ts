/** From a new club's checklist, the import opens ready for names and leads back to the list. */
export type ImportParams = { from?: 'checklist' };
