import { act, renderHook } from '@testing-library/react-native';
import { useLinkedFields } from './use-linked-fields';

const SOURCE = { field: 'percent', text: '12,50 ' };

const renderFields = () => renderHook(() => useLinkedFields(SOURCE)).result;

function renderWithFocusedAmount() {
  const fields = renderFields();
  act(() => fields.current.getFieldProps('amount', '4,000').onFocus());
  return fields;
}

test('the source field keeps exactly what was typed', () => {
  expect(renderFields().current.getFieldProps('percent', '12.5').value).toBe('12,50 ');
});

test('typing in a derived field makes it the source', () => {
  const fields = renderFields();
  act(() => fields.current.getFieldProps('amount', '4,000').onChangeText('5'));
  expect(fields.current.source).toEqual({ field: 'amount', text: '5' });
});

test('focus leaves the source unchanged', () => {
  expect(renderWithFocusedAmount().current.source).toEqual(SOURCE);
});

test('focus leaves the text unchanged', () => {
  expect(renderWithFocusedAmount().current.getFieldProps('amount', '4,000').value).toBe('4,000');
});

test('a focused field ignores a change of its derived text', () => {
  expect(renderWithFocusedAmount().current.getFieldProps('amount', '4,100').value).toBe('4,000');
});

test('a focused field follows a new source', () => {
  const fields = renderWithFocusedAmount();
  act(() => fields.current.setSource({ field: 'percent', text: '25' }));
  expect(fields.current.getFieldProps('amount', '8,000').value).toBe('8,000');
});
