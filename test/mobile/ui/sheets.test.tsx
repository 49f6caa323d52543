import {
  act,
  fireEvent,
  fireEventAsync,
  screen,
} from '@testing-library/react-native';
import Ban from 'lucide-react-native/icons/ban';
import { useState } from 'react';
import { BackHandler } from 'react-native';
import {
  Sheet,
  TextField,
  useSheets,
  useToast,
} from '../../../mobile/src/components/ui';
import { renderHookWithProviders } from '../support/renderWithProviders';

// Sheet transitions run on timers, which must not fire outside `act`.
jest.useFakeTimers();

const QUESTION = { title: 'Leave the group?', confirmLabel: 'Leave' };

function NoteSheet() {
  const [note, setNote] = useState('');
  return (
    <Sheet title="Say hello">
      <TextField label="Note" value={note} onChangeText={setNote} />
    </Sheet>
  );
}

async function renderOverlays() {
  const { result } = await renderHookWithProviders(() => ({
    ...useSheets(),
    ...useToast(),
  }));
  return result.current;
}

const pressButton = (name: string) =>
  fireEventAsync.press(screen.getByRole('button', { name }));

it.each([
  ['Leave', true],
  ['Cancel', false],
  ['Close', false],
])('resolves a confirmation after %s to %s', async (buttonName, expected) => {
  const { confirm } = await renderOverlays();
  const onAnswer = jest.fn();
  act(() => void confirm(QUESTION).then(onAnswer));

  await pressButton(buttonName);

  expect(onAnswer).toHaveBeenCalledWith(expected);
});

it("closes a sheet on Android's Back", async () => {
  const { showSheet } = await renderOverlays();
  const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
  act(() => void showSheet(() => <NoteSheet />));
  expect(screen.getByLabelText('Note')).toBeOnTheScreen();

  const [, handleBack] = addBackListener.mock.lastCall;
  act(() => void handleBack());

  expect(screen.queryByLabelText('Note')).toBeNull();
});

it('lists destructive actions last', async () => {
  const { showActions } = await renderOverlays();
  const actions = [
    { label: 'Block', icon: Ban, isDestructive: true, onPress: jest.fn() },
    { label: 'Mute', icon: Ban, onPress: jest.fn() },
  ];
  act(() => void showActions({ actions }));

  const [firstRow, secondRow] = screen.getAllByRole('button');

  expect(firstRow).toHaveTextContent('Mute');
  expect(secondRow).toHaveTextContent('Block');
});

it('opens a second sheet from an action without waiting for the first to leave', async () => {
  const { showActions, confirm } = await renderOverlays();
  act(
    () =>
      void showActions({
        actions: [
          { label: 'Exit', icon: Ban, onPress: () => confirm(QUESTION) },
        ],
      }),
  );

  await pressButton('Exit');

  expect(
    screen.getByRole('heading', { name: QUESTION.title }),
  ).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Exit' })).toBeNull();
});

it('keeps the text of a sheet while another covers it', async () => {
  const { showSheet, confirmDiscard } = await renderOverlays();
  act(() => void showSheet(() => <NoteSheet />));
  fireEvent.changeText(screen.getByLabelText('Note'), 'Hello');

  act(() => void confirmDiscard());
  await pressButton('Keep editing');

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('Hello');
});

it('keeps a toast accessible over an open sheet', async () => {
  const { showSheet, showError } = await renderOverlays();
  act(() => void showSheet(() => <NoteSheet />));

  act(() => showError(new Error('detail')));

  expect(screen.getByRole('alert')).toHaveTextContent(
    'Something went wrong. Please try again.',
  );
});
