import { fireEvent, screen } from '@testing-library/react-native';
import { press } from './render-app';

export async function selectRadio(name) {
  fireEvent.press(await screen.findByRole('radio', { name }));
}

export async function typeText(label, text) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}

export async function openScenarios() {
  await press('Stress test');
  await selectRadio('Scenario');
}
