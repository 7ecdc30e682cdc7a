export type Haptics = {
  playTick(): void;
  playSuccess(): void;
  playError(): void;
};

export type PickedFile = {
  name: string;
  sizeBytes: number;
  readBytes(): Promise<Uint8Array>;
};

export type Files = {
  /** Resolves to null when the user cancels. */
  pickFile(): Promise<PickedFile | null>;
  /** Opens the share sheet with a text file named after `title`. */
  shareText(title: string, text: string): Promise<void>;
};

export type Printing = {
  /** Opens the print dialog. Cancelling it is no error. */
  printHtml(html: string): Promise<void>;
  /** Opens the share sheet with a PDF named after `title`. */
  sharePdf(title: string, html: string): Promise<void>;
};

export type DeviceServices = { haptics: Haptics; files: Files; printing: Printing };
