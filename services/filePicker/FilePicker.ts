export interface PickedFile {
  name: string;
  sizeBytes: number;
  /** Rejects when the file cannot be read or, on iOS, when its bytes are not valid text. */
  readText(): Promise<string>;
  /** Deletes the app's temporary copy. The user's own file is never touched. */
  deleteCachedCopy(): void;
}

export interface FilePicker {
  /** Opens the system's file picker. Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
}
