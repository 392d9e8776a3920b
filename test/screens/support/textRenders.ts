import * as appTextModule from '../../../src/components/AppText';

export const textRenders = jest.spyOn(appTextModule, 'AppText');

export function getRenderedTexts() {
  return textRenders.mock.calls.map(([props]) => props.children);
}
