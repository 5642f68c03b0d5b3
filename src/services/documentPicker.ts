export type PickedFile = {
  name: string;
  /** The file's bytes, undecoded. Null for a file over the size limit, which is not read. */
  content: ArrayBuffer | null;
};

export type DocumentPicker = {
  /** Resolves to null when the operator cancels. */
  pickSpreadsheet(maxByteCount: number): Promise<PickedFile | null>;
  /** Offers PNG and JPEG files. Resolves to null when the operator cancels. */
  pickImage(maxByteCount: number): Promise<PickedFile | null>;
};
