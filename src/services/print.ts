import { File } from 'expo-file-system';
import { printToFileAsync } from 'expo-print';

/** `width` and `height` are the paper's, in points. Pages have no margins but those of `html`. */
export interface PrintJob {
  html: string;
  width: number;
  height: number;
}

export interface TemporaryFile {
  uri: string;
  delete(): void;
}

export interface PrintService {
  /** The caller deletes the file, which signing out would otherwise leave in the cache. */
  printToPdf(job: PrintJob): Promise<TemporaryFile>;
}

export const nativePrint: PrintService = {
  async printToPdf(job) {
    // Without `textZoom`, Android scales the text by the system's font size, but not its boxes.
    const { uri } = await printToFileAsync({ ...job, textZoom: 100 });
    return new File(uri);
  },
};
