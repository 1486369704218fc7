import { render, screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { VirtualList } from './VirtualList';

function renderNames(names: string[]) {
  return <VirtualList data={names} renderItem={({ item }) => <Text>{item}</Text>} />;
}

test('a layout event of a row that the list has lost is ignored', async () => {
  render(renderNames(['first', 'second', 'third']));
  let cell = await screen.findByText('third');
  while (!cell.props.onLayout) cell = cell.parent!;
  const { onLayout } = cell.props;

  screen.rerender(renderNames(['first']));

  expect(() => onLayout({ nativeEvent: { layout: { width: 100, height: 10 } } })).not.toThrow();
});
