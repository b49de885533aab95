import { render, screen, userEvent } from '@testing-library/react-native';
import { createRef } from 'react';

import { NumberField } from './NumberField';

test.each([
  ['25', '−25'],
  ['+25', '−25'],
  ['−25', '25'],
  ['-25', '25'],
  ['', '−'],
])('the sign button turns "%s" into "%s"', async (value, expected) => {
  const onChangeText = jest.fn();
  render(<NumberField label="Move" isSigned value={value} onChangeText={onChangeText} />);

  await userEvent.press(screen.getByRole('button', { name: 'Change the sign of Move' }));

  expect(onChangeText).toHaveBeenCalledWith(expected);
});

test('a suffix that the text already contains is not repeated', () => {
  render(<NumberField label="Cover" suffix="%" value="50%" onChangeText={jest.fn()} />);

  expect(screen.queryByText('%', { includeHiddenElements: true })).toBeNull();
});

test('an error replaces the hint', () => {
  render(
    <NumberField label="Cover" value="" onChangeText={jest.fn()} hint="Hint" error="Too high" />,
  );

  expect(screen.getByRole('alert')).toHaveTextContent('Too high');
  expect(screen.queryByText('Hint')).toBeNull();
});

test('the ref is the text input', () => {
  const ref = createRef();
  render(<NumberField ref={ref} label="Cover" value="10" onChangeText={jest.fn()} />);

  expect(ref.current.props.value).toBe('10');
});
