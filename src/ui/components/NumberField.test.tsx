import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';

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

test('deleting a digit of a grouped amount removes the separator', () => {
  const onChangeText = jest.fn();
  render(<NumberField label="Amount" prefix="£" value="4,000" onChangeText={onChangeText} />);

  fireEvent.changeText(screen.getByLabelText('Amount'), '4,00');

  expect(onChangeText).toHaveBeenCalledWith('400');
});

test('a price keeps its decimal comma after a fourth decimal', () => {
  const onChangeText = jest.fn();
  render(<NumberField label="Price" value="1,172" onChangeText={onChangeText} />);

  fireEvent.changeText(screen.getByLabelText('Price'), '1,1725');

  expect(onChangeText).toHaveBeenCalledWith('1,1725');
});

test.each([
  ['4,000', { start: 0, end: 5 }],
  ['−', { start: 1, end: 1 }],
])('focus on "%s" sets the selection %j', (value, expected) => {
  render(<NumberField label="Move" value={value} onChangeText={jest.fn()} />);

  fireEvent(screen.getByLabelText('Move'), 'focus');

  expect(screen.getByLabelText('Move').props.selection).toEqual(expected);
});

test('the caret can move after the selection on focus', () => {
  render(<NumberField label="Move" value="25" onChangeText={jest.fn()} />);
  fireEvent(screen.getByLabelText('Move'), 'focus');

  fireEvent(screen.getByLabelText('Move'), 'selectionChange');

  expect(screen.getByLabelText('Move').props.selection).toBeUndefined();
});

test('typing the original number again does not select it', () => {
  const createField = (value) => (
    <NumberField label="Move" value={value} onChangeText={jest.fn()} />
  );
  render(createField('25'));
  fireEvent(screen.getByLabelText('Move'), 'focus');

  screen.rerender(createField('2'));
  screen.rerender(createField('25'));

  expect(screen.getByLabelText('Move').props.selection).toBeUndefined();
});

test('selectTextOnFocus is off on Android, which would select again during typing', () => {
  render(<NumberField label="Amount" value="4" onChangeText={jest.fn()} />);

  expect(screen.getByLabelText('Amount').props.selectTextOnFocus).toBe(Platform.OS !== 'android');
});
