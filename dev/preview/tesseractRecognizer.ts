import { createWorker, PSM, type Line, type Worker } from 'tesseract.js';
import { joinFrames, type RecognizedLine } from '../../src/domain/recognizedPage';
import type { FileSystem } from '../../src/services/fileSystem';
import type { TextRecognizer } from '../../src/services/textRecognizer';
import { readBlob } from './browserFiles';

/** Served from `dev/public`; the library's defaults are on a CDN. */
const WORKER_OPTIONS = {
  workerPath: '/ocr/worker.min.js',
  corePath: '/ocr/tesseract-core-simd-lstm.wasm.js',
  langPath: '/ocr',
};

const MAX_GAP_IN_LINE_HEIGHTS = 1.5;

/** Tesseract joins text across columns; Vision returns each run of words as its own line. */
function splitAtGaps(line: Line): RecognizedLine[] {
  const maxGap = (line.bbox.y1 - line.bbox.y0) * MAX_GAP_IN_LINE_HEIGHTS;
  const runs: RecognizedLine[] = [];
  for (const { text, bbox } of line.words) {
    const frame = {
      left: bbox.x0,
      top: bbox.y0,
      width: bbox.x1 - bbox.x0,
      height: bbox.y1 - bbox.y0,
    };
    const run = runs.at(-1);
    if (run && frame.left - (run.frame.left + run.frame.width) <= maxGap) {
      run.text += ` ${text}`;
      run.frame = joinFrames(run.frame, frame);
    } else {
      runs.push({ text, frame });
    }
  }
  return runs;
}

async function startWorker(): Promise<Worker> {
  const worker = await createWorker('eng', undefined, WORKER_OPTIONS);
  await worker.setParameters({ tessedit_pageseg_mode: PSM.SPARSE_TEXT, user_defined_dpi: '300' });
  return worker;
}

export function createTesseractRecognizer(fileSystem: FileSystem): TextRecognizer {
  // The worker loads with the page, so that a scan works offline as it does on the phone.
  const pendingWorker = startWorker();
  return {
    async recognizeText(uri) {
      const blob = await readBlob(fileSystem, uri);
      const { width, height } = await createImageBitmap(blob);
      const worker = await pendingWorker;
      const { data } = await worker.recognize(blob, {}, { blocks: true });
      const lines = (data.blocks ?? [])
        .flatMap((block) => block.paragraphs)
        .flatMap((paragraph) => paragraph.lines)
        .flatMap(splitAtGaps);
      return { width, height, lines };
    },
  };
}
