export type ReceivedFileLocation =
  /** A copy made for this app (an iOS inbox file, an upload), which the app must move or delete. */
  | { kind: 'localCopy'; path: string }
  /** Another app's original, which the app may only read. */
  | { kind: 'external'; uri: string };

/** A picked, shared or uploaded file. Its sender can omit or misreport the metadata. */
export interface ReceivedFile {
  location: ReceivedFileLocation;
  name: string | null;
  mimeType: string | null;
  sizeBytes: number | null;
}
