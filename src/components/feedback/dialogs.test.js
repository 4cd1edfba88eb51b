import { NavigationContainer } from '@react-navigation/native';
import { QueryClient, QueryClientProvider } from '@tanstack/react-query';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { AxiosError } from 'axios';
import { Modal, TextInput } from 'react-native';

import { Button } from '@/components/ui/Button';
import { useDialogs } from '@/context/DialogContext';
import { ServicesContext } from '@/context/ServicesContext';
import limits from '@/services/api/limits.json';

import { DialogProvider } from './DialogProvider';

jest.useFakeTimers();

function DialogOwner({ onSubmit }) {
  const { showPrompt, showConfirmation } = useDialogs();
  const prompt = { title: 'Rename', label: 'Title', initialValue: 'Old', limits: limits.title };

  return (
    <>
      <Button label="Prompt" onPress={() => showPrompt({ ...prompt, onSubmit })} />
      <Button
        label="Confirm"
        onPress={() => showConfirmation({ title: 'Sure?', confirmLabel: 'Yes' })}
      />
    </>
  );
}

function renderOwner(props) {
  const queryClient = new QueryClient({ defaultOptions: { queries: { enabled: false } } });
  const Providers = ({ children }) => (
    <ServicesContext value={{}}>
      <QueryClientProvider client={queryClient}>
        <DialogProvider>
          <NavigationContainer>{children}</NavigationContainer>
        </DialogProvider>
      </QueryClientProvider>
    </ServicesContext>
  );
  render(<DialogOwner {...props} />, { wrapper: Providers });
}

// Without a navigator, the container reports no focused screen.
jest.mock('@react-navigation/native', () => ({
  ...jest.requireActual('@react-navigation/native'),
  useNavigation: () => ({ isFocused: () => true }),
}));

const pressText = (text) => act(async () => void fireEvent.press(screen.getByText(text)));
const pressSystemBack = () => fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');

async function startSlowSave() {
  let finishSave;
  const onSubmit = jest.fn(() => new Promise((resolve) => (finishSave = resolve)));
  renderOwner({ onSubmit });
  await pressText('Prompt');
  await pressText('Save');
  return { onSubmit, finishSave: () => act(async () => finishSave()) };
}

test('a dialog cannot be canceled while the server applies its request', async () => {
  await startSlowSave();

  await pressText('Cancel');
  pressSystemBack();

  expect(screen.getByText('Rename')).toBeOnTheScreen();
});

test('the return key does not repeat a running request', async () => {
  const { onSubmit } = await startSlowSave();

  await act(async () => void fireEvent(screen.getByLabelText('Title'), 'submitEditing'));

  expect(onSubmit).toHaveBeenCalledTimes(1);
});

test("a late reply does not close the dialog that replaced the request's own", async () => {
  const { finishSave } = await startSlowSave();
  await act(
    async () => void fireEvent.press(screen.getByText('Confirm', { includeHiddenElements: true })),
  );

  await finishSave();

  expect(screen.getByText('Sure?')).toBeOnTheScreen();
});

test('a dialog closes when its owner unmounts', async () => {
  renderOwner();
  await pressText('Confirm');

  screen.rerender(<></>);

  expect(screen.queryByText('Sure?')).toBeNull();
});

test("Android's back button cancels a dialog", async () => {
  renderOwner();
  await pressText('Confirm');

  pressSystemBack();

  expect(screen.queryByText('Sure?')).toBeNull();
});

test("a prompt's field takes the focus once the modal is shown", async () => {
  renderOwner();
  await pressText('Prompt');
  const { focus } = screen.UNSAFE_getByType(TextInput).instance;
  focus.mockClear();

  fireEvent(screen.UNSAFE_getByType(Modal), 'show');
  act(() => jest.runOnlyPendingTimers());

  expect(focus).toHaveBeenCalled();
});

test('an unsafe text shows the message for text instead of for a story', async () => {
  const response = { data: { error: { code: 'unsafe' } } };
  renderOwner({ onSubmit: () => Promise.reject(new AxiosError('', '', {}, null, response)) });
  await pressText('Prompt');

  await pressText('Save');

  expect(screen.getByText(/These words can't go in a comic/)).toBeOnTheScreen();
});
