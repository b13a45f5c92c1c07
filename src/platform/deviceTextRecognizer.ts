import {
  TextRecognitionModule,
  type VisionOptions,
} from '../../modules/text-recognition/TextRecognitionModule';
import type { TextRecognizer } from '../services/textRecognizer';
import { convertVisionResult } from './convertVisionResult';

const MENU_OPTIONS: VisionOptions = {
  // Vision's default, 1/32, would skip most lines of a full-page menu.
  minimumTextHeight: 0.004,
  usesLanguageCorrection: true,
  automaticallyDetectsLanguage: true,
};

export const deviceTextRecognizer: TextRecognizer = {
  async recognizeText(uri) {
    return convertVisionResult(await TextRecognitionModule.recognizeText(uri, MENU_OPTIONS));
  },
};
