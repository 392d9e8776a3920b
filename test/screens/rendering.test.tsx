import { act, fireEvent, screen } from '@testing-library/react-native';
import { FakeSystemPreferences } from '../../dev/fakes/FakeSystemPreferences';
import { startTestApp } from '../support/TestApp';
import { pressButton, pressTab, renderApp } from './support/renderApp';
import { getRenderedTexts, textRenders } from './support/textRenders';

async function renderHome({ isScreenReaderEnabled = false } = {}) {
  const app = await startTestApp({
    systemPreferences: new FakeSystemPreferences({ isScreenReaderEnabled }),
  });
  await app.addItem();
  await renderApp(app);
}

test('adding a template renders no other template', async () => {
  await renderHome();
  await pressTab('Templates');
  expect(screen.getByText('Weekend trip')).toBeOnTheScreen();
  textRenders.mockClear();

  await pressButton('Add Taxi ride');

  expect(getRenderedTexts()).toContain('Added');
  expect(getRenderedTexts()).not.toContain('Weekend trip');
});

test('a reminder switch renders neither Home nor Templates', async () => {
  await renderHome();
  await pressTab('Templates');
  await pressTab('Settings');
  textRenders.mockClear();

  await act(async () => fireEvent.press(screen.getByText('End reminder')));

  expect(getRenderedTexts()).toContain('End reminder');
  expect(getRenderedTexts()).not.toContain('Bide');
  expect(getRenderedTexts()).not.toContain('Taxi ride');
});

describe.each([
  { view: 'screen', opener: /^Add Item/, contentText: 'Save' },
  { view: 'sheet', opener: /^Takeout,/, contentText: 'Use now' },
])('the first frame of a $view', ({ opener, contentText }) => {
  function openView() {
    fireEvent.press(screen.getByRole('button', { name: opener }));
  }

  test('omits the content', async () => {
    await renderHome();

    openView();

    expect(screen.queryByText(contentText)).toBeNull();
    expect(await screen.findByText(contentText)).toBeOnTheScreen();
  });

  test('has the content under a screen reader', async () => {
    await renderHome({ isScreenReaderEnabled: true });

    openView();

    expect(screen.getByText(contentText)).toBeOnTheScreen();
  });
});
