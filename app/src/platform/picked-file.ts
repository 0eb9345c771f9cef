export interface PickedFile {
  name: string;
  /** In bytes. It is known before the file is read, so that a huge one can be refused. */
  size: number;
  bytes(): Promise<Uint8Array>;
}
