import { render, screen } from '@testing-library/react-native';
import { ListCell } from '../src/components/ui/ListCell';

test('a row’s size reaches the list only while the row is there', async () => {
  const onLayout = jest.fn();
  await render(<ListCell onLayout={onLayout} />);
  const report = screen.root.props.onLayout;
  report('while shown');
  await screen.unmount();
  report('once gone');
  expect(onLayout.mock.calls).toEqual([['while shown']]);
});
