import { fireEvent, screen } from '@testing-library/react-native';

export async function openTab(name: string) {
  fireEvent.press(await screen.findByRole('tab', { name }));
}

export async function pressText(text: string) {
  fireEvent.press(await screen.findByText(text));
}

export async function pressButton(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
}

export async function fillField(label: string, text: string) {
  fireEvent.changeText(await screen.findByLabelText(label), text);
}
