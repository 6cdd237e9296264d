export interface OutgoingFile {
  name: string;
  mediaType: string;
  content: Uint8Array<ArrayBuffer> | string;
}

/** One document in two forms: a phone prints the HTML, and a browser saves the API's PDF. */
export interface Printable {
  name: string;
  html(): Promise<string>;
  pdf(): Promise<Uint8Array<ArrayBuffer>>;
}

export interface PickedFile {
  name: string;
  bytes: Uint8Array<ArrayBuffer>;
}
