/** Only what differs from the row as a form opened it, so that a change which arrived since then survives the save. */
export function patchSince<Row extends { id: string }>(
  opened: Row,
  values: NoInfer<Partial<Row>>,
): Partial<Row> & { id: string } {
  const changes = Object.entries(values).filter(([field, value]) => value !== opened[field as keyof Row]);
  return { ...(Object.fromEntries(changes) as Partial<Row>), id: opened.id };
}
