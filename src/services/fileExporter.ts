export type RemoteFile = {
  url: string;
  headers: Record<string, string>;
  name: string;
  contentType: string;
};

/** Downloads a file and hands it to the system. Both methods resolve with false when the operator cancels. */
export type FileExporter = {
  saveFile(file: RemoteFile): Promise<boolean>;
  shareFile(file: RemoteFile): Promise<boolean>;
};
