/** A file that the user chose in the system picker, read sequentially. */
export interface PickedFile {
  name: string;
  byteCount: number;
  /** Returns the next bytes, at most `maxByteCount`, and none at the end of the file. */
  readBytes(maxByteCount: number): Uint8Array;
  /** Releases the file and deletes the picker's copy of it. */
  closeFile(): void;
}

/** A temporary UTF-8 file for the system share sheet. */
export interface SharedFile {
  appendText(text: string): void;
  openShareSheet(mimeType: string): Promise<void>;
}

/** Moves files between the app and the rest of the device. */
export interface FileExchange {
  /** Resolves to null if the user closes the picker. */
  pickFile(): Promise<PickedFile | null>;
  /** Creates an empty file, and deletes the previous shared file. */
  createSharedFile(filename: string): SharedFile;
}
