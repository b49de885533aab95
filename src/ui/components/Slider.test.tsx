import { fireEvent, render, screen } from '@testing-library/react-native';

import { HapticsContext } from './haptics-context';
import { Slider } from './Slider';

function incrementFrom(value) {
  const onChange = jest.fn();
  const playStep = jest.fn();
  render(
    <HapticsContext value={{ playStep, playSuccess: jest.fn() }}>
      <Slider
        label="Move"
        valueText={`${value}%`}
        value={value}
        minimum={0}
        maximum={20}
        step={5}
        onChange={onChange}
      />
    </HapticsContext>,
  );
  fireEvent(screen.getByRole('adjustable', { name: 'Move' }), 'accessibilityAction', {
    nativeEvent: { actionName: 'increment' },
  });
  return { onChange, playStep };
}

test('a screen reader increments by one step', () => {
  expect(incrementFrom(10).onChange).toHaveBeenCalledWith(15);
});

test('a step plays one haptic', () => {
  expect(incrementFrom(10).playStep).toHaveBeenCalledTimes(1);
});

test('an increment at the maximum changes nothing', () => {
  expect(incrementFrom(20).onChange).not.toHaveBeenCalled();
});
