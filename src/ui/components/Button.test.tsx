import { render, screen, userEvent } from '@testing-library/react-native';

import { Button } from './Button';

test('a busy button ignores a press', async () => {
  const onPress = jest.fn();
  render(<Button label="Connect" isBusy onPress={onPress} />);

  await userEvent.press(screen.getByRole('button', { name: 'Connect' }));

  expect(onPress).not.toHaveBeenCalled();
});
