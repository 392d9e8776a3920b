import { FlashList } from '@shopify/flash-list';
import { render, screen } from '@testing-library/react-native';
import { Text, View } from 'react-native';
import { ListCell } from '../../src/components/ListCell';

function createList(rows: string[]) {
  return (
    <FlashList
      data={rows}
      renderItem={({ item }) => <Text>{item}</Text>}
      CellRendererComponent={ListCell}
    />
  );
}

test('a layout event that arrives after its row was removed is ignored', () => {
  render(createList(['first', 'second']));
  const lastCell = screen.UNSAFE_getAllByType(ListCell)[1]!;
  const { onLayout } = lastCell.findByType(View).props;

  screen.rerender(createList(['first']));

  expect(() =>
    onLayout({ nativeEvent: { layout: { width: 320, height: 40 } } }),
  ).not.toThrow();
});
