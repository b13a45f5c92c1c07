import type { RecognizedPage } from '../domain/recognizedPage';

export interface TextRecognizer {
  /** Runs on-device OCR on the image file at `uri`. Rejects if the image cannot be read. */
  recognizeText: (uri: string) => Promise<RecognizedPage>;
}
