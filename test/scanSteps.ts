import { screen } from '@testing-library/react-native';
import type { Moment } from '../src/domain/moment';
import { buildMoments } from './builders';
import type { TestServices } from './createTestServices';
import { pressButton, renderApp } from './renderApp';

/** Makes the next OCR return `texts` as one evenly spaced column. */
export function setNextMenu(services: TestServices, texts: string[]) {
  services.textRecognizer.recognizeText.mockResolvedValueOnce({
    width: 1000,
    height: 200 + texts.length * 60,
    lines: texts.map((text, index) => ({
      text,
      frame: { left: 100, top: 100 + index * 60, width: text.length * 16, height: 30 },
    })),
  });
}

/** Opens the Scan tab of a journal that has `moments` and enough others to unlock it. */
export async function openUnlockedScan(moments: Moment[] = [], givenServices?: TestServices) {
  const services = await renderApp({ moments: [...moments, ...buildMoments(10)] }, givenServices);
  await pressButton('Scan');
  return services;
}

/** Opens Review on a photo of `texts`. */
export async function openReview(
  texts: string[],
  moments: Moment[] = [],
  givenServices?: TestServices,
) {
  const services = await openUnlockedScan(moments, givenServices);
  setNextMenu(services, texts);
  await pressButton('Choose from library');
  return services;
}

export function getReviewLines() {
  return screen.queryAllByLabelText(/^Drink \d+$/).map((input) => input.props.value);
}
