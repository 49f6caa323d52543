import { render, screen } from '@testing-library/react-native';
import { ListCell } from '../../../mobile/src/components/ui/layout/ListCell';

it('forwards layout events only while the cell is mounted', () => {
  const onLayout = jest.fn();
  render(<ListCell testID="cell" onLayout={onLayout} />);
  const emitLayout = screen.getByTestId('cell').props.onLayout;

  emitLayout('mounted');
  screen.unmount();
  emitLayout('unmounted');

  expect(onLayout.mock.calls).toEqual([['mounted']]);
});
