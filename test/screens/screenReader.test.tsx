import { act, fireEvent, screen } from '@testing-library/react-native';
import { AccessibilityInfo } from 'react-native';
import { startTestApp } from '../support/TestApp';
import { pressButton, pressTab, renderApp } from './support/renderApp';

// These tests read the native view tree, whose accessibility rules differ from a browser's.

type TestElement = typeof screen.root;

const announce = jest.mocked(
  AccessibilityInfo.announceForAccessibilityWithOptions,
);

function findNativeViews(
  root: TestElement,
  isMatch: (props: TestElement['props']) => boolean,
) {
  return root.findAll(
    ({ type, props }) => typeof type === 'string' && isMatch(props),
  );
}

/** VoiceOver cannot reach a control inside another accessibility element. */
function findNestedControls() {
  return findNativeViews(screen.root, props => props.accessible)
    .flatMap(element =>
      findNativeViews(
        element,
        props => props.onClick ?? props.onChangeText,
      ).filter(control => control !== element),
    )
    .map(({ props }) => props.accessibilityLabel);
}

/** A view that is flattened away loses its live region and its role. */
function findCollapsableContainers() {
  return findNativeViews(
    screen.root,
    props =>
      (props['aria-live'] || props.accessibilityRole === 'tabbar') &&
      props.collapsable !== false,
  ).map(({ type }) => type);
}

function getAnnouncements() {
  return announce.mock.calls.map(([message]) => message);
}

beforeEach(async () => {
  const app = await startTestApp();
  await app.addItem();
  await renderApp(app);
});

describe('with every tab and a form with errors mounted', () => {
  beforeEach(async () => {
    for (const tabName of ['Templates', 'Stats', 'Settings', 'Home']) {
      await pressTab(tabName);
    }
    await pressButton('Add Item');
    await pressButton('Save');
  });

  test('no control is inside another accessibility element', () => {
    expect(findNestedControls()).toEqual([]);
  });

  test('live regions and the tab bar are not collapsable', () => {
    expect(findCollapsableContainers()).toEqual([]);
  });
});

test('opening a screen does not announce its month', async () => {
  announce.mockClear();

  await pressButton(/^Saved in/);

  expect(screen.getByText('January 2027')).toBeOnTheScreen();
  expect(getAnnouncements()).toEqual([]);
});

test('a field error is announced', async () => {
  await pressButton('Add Item');
  announce.mockClear();

  await pressButton('Save');

  expect(getAnnouncements()).toContain('Enter a name.');
});

test('the escape gesture closes a form', async () => {
  await pressButton('Add Item');

  await act(async () =>
    fireEvent(screen.getByText('Category'), 'accessibilityEscape'),
  );

  expect(screen.queryByText('Category')).toBeNull();
});
