import { render, screen, userEvent } from '@testing-library/react-native';

import { ChangeRow } from './ChangeRow';
import { Row } from './Row';
import { SwitchRow } from './SwitchRow';

test('a row reads as one sentence', () => {
  render(<Row label="FTSE 100" detail="Buy £4 a point" value="+£552" spokenDetail="Matched" />);

  expect(screen.getByLabelText('FTSE 100, Buy £4 a point, +£552, Matched')).toBeOnTheScreen();
});

test('a change reads as words instead of an arrow', () => {
  render(<ChangeRow label="Free to trade" before="£400" after="£200" />);

  expect(screen.getByLabelText('Free to trade, from £400 to £200')).toBeOnTheScreen();
});

test('an unchanged value is shown once', () => {
  render(<ChangeRow label="Free to trade" before="£400" after="£400" />);

  expect(screen.getByLabelText('Free to trade, £400')).toHaveTextContent('Free to trade£400');
});

test('a press on the label of a switch row toggles it', async () => {
  const onChange = jest.fn();
  render(<SwitchRow label="On margin call" value={false} onChange={onChange} />);

  await userEvent.press(screen.getByText('On margin call'));

  expect(onChange).toHaveBeenCalledWith(true);
});
