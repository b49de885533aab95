import { act, fireEvent, render, screen } from '@testing-library/react-native';

import { Button } from './Button';
import { ToastProvider, useShowToast } from './ToastProvider';

function SaveButton({ action }) {
  const showToast = useShowToast();
  return <Button label="Save" onPress={() => showToast({ message: 'Saved', action })} />;
}

function showToast(action) {
  render(
    <ToastProvider>
      <SaveButton action={action} />
    </ToastProvider>,
  );
  fireEvent.press(screen.getByText('Save'));
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('a toast disappears after 4 seconds', () => {
  showToast();
  expect(screen.getByText('Saved')).toBeOnTheScreen();

  act(() => jest.advanceTimersByTime(4_000));

  expect(screen.queryByText('Saved')).toBeNull();
});

test('a toast with an action is still shown after 9 seconds', () => {
  showToast({ label: 'Undo', onPress: jest.fn() });

  act(() => jest.advanceTimersByTime(9_000));

  expect(screen.getByText('Undo')).toBeOnTheScreen();
});

test('the action can be used only once', () => {
  const onPress = jest.fn();
  showToast({ label: 'Undo', onPress });

  fireEvent.press(screen.getByText('Undo'));

  expect(onPress).toHaveBeenCalledTimes(1);
  expect(screen.queryByText('Undo')).toBeNull();
});
