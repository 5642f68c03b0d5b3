import {
  act,
  fireEvent,
  render,
  screen,
  within,
} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {Dimensions, Modal, ScrollView, Text, TextInput} from 'react-native';
import {
  KeyboardController,
  useKeyboardState,
} from 'react-native-keyboard-controller';
import {BottomSheet} from '../../src/components/common';
import {createI18n} from '../../src/i18n/createI18n';
import {createStores, StoresContext} from '../../src/stores';
import {DISMISSAL_DELAY_MS} from '../support/FakeModal';
import {createFakeServices} from '../support/fakeServices';
import {advanceTime} from '../support/steps';

const TITLE = 'Acknowledge';
const FOOTER_TEXT = 'Confirm';

function renderSheet({hasCloseButton = true} = {}) {
  const stores = createStores(createFakeServices());
  const i18n = createI18n('en');
  const onHidden = jest.fn();
  const onClose = jest.fn();
  const buildSheet = (isVisible: boolean) => (
    <StoresContext value={stores}>
      <I18nextProvider i18n={i18n}>
        <BottomSheet
          isVisible={isVisible}
          hasCloseButton={hasCloseButton}
          title={TITLE}
          footer={<Text>{FOOTER_TEXT}</Text>}
          onClose={onClose}
          onHidden={onHidden}
        >
          <TextInput aria-label="Comment" />
        </BottomSheet>
      </I18nextProvider>
    </StoresContext>
  );
  render(buildSheet(false));
  return {
    onClose,
    onHidden,
    async setVisible(isVisible: boolean, durationMs?: number) {
      screen.rerender(buildSheet(isVisible));
      await advanceTime(durationMs);
    },
    async setLocked(isLocked: boolean) {
      act(() => {
        stores.session.setState({isLocked});
      });
      await advanceTime();
    },
  };
}

function setKeyboardHeight(height: number) {
  jest.mocked(useKeyboardState).mockImplementation(selector =>
    selector?.({
      isVisible: height > 0,
      height,
      duration: 0,
      timestamp: 0,
      target: 0,
      type: 'default',
      appearance: 'dark',
    }),
  );
}

beforeEach(() => {
  Dimensions.set({window: {width: 320, height: 568, scale: 2, fontScale: 1}});
  setKeyboardHeight(0);
});

it('reports that it is hidden only after iOS has dismissed the modal', async () => {
  const {setVisible, onHidden} = renderSheet();
  await setVisible(true);

  await setVisible(false, 0);
  while (screen.UNSAFE_getByType(Modal).props.visible) {
    await advanceTime(1);
  }
  const callCountBeforeDismissal = onHidden.mock.calls.length;
  await advanceTime(DISMISSAL_DELAY_MS);

  expect(callCountBeforeDismissal).toBe(0);
  expect(onHidden).toHaveBeenCalledTimes(1);
});

it('offers screen readers one close button', async () => {
  const {setVisible, onClose} = renderSheet();
  await setVisible(true);

  fireEvent.press(screen.getByRole('button', {name: 'Close'}));

  expect(onClose).toHaveBeenCalledTimes(1);
});

describe('while the app is locked', () => {
  it('does not open', async () => {
    const {setVisible, setLocked} = renderSheet();
    await setLocked(true);

    await setVisible(true);

    expect(screen.queryByText(TITLE)).not.toBeOnTheScreen();
  });

  it('opens once the app is unlocked', async () => {
    const {setVisible, setLocked} = renderSheet();
    await setLocked(true);
    await setVisible(true);

    await setLocked(false);

    expect(screen.getByText(TITLE)).toBeOnTheScreen();
  });

  it('keeps the content of a sheet that was already open', async () => {
    const {setVisible, setLocked} = renderSheet();
    await setVisible(true);

    await setLocked(true);

    expect(screen.getByLabelText('Comment')).toBeOnTheScreen();
  });
});

describe('with the keyboard open', () => {
  it.each([
    [260, true],
    [60, false],
  ])(
    'at a keyboard height of %d, the footer scrolls: %s',
    async (height, expected) => {
      setKeyboardHeight(height);

      await renderSheet().setVisible(true);

      const scrollView = within(screen.UNSAFE_getByType(ScrollView));
      expect(scrollView.queryByText(FOOTER_TEXT) !== null).toBe(expected);
    },
  );

  it('a press on the backdrop dismisses only the keyboard', async () => {
    const {setVisible, onClose} = renderSheet({hasCloseButton: false});
    await setVisible(true);
    jest.mocked(KeyboardController.isVisible).mockReturnValueOnce(true);

    fireEvent.press(screen.getByRole('button', {name: 'Close'}));

    expect(KeyboardController.dismiss).toHaveBeenCalledTimes(1);
    expect(onClose).not.toHaveBeenCalled();
  });

  it('scrolls the focused field into the remaining height', async () => {
    setKeyboardHeight(260);
    await renderSheet().setVisible(true);
    const input: TextInput = screen.UNSAFE_getByType(TextInput).instance;
    jest
      .spyOn(TextInput.State, 'currentlyFocusedInput')
      .mockReturnValueOnce(input);
    jest
      .mocked(input.measureLayout)
      .mockImplementationOnce((_parent, onSuccess) =>
        onSuccess(0, 300, 288, 88),
      );
    const scrollView = screen.UNSAFE_getByType(ScrollView);

    fireEvent(scrollView, 'layout', {nativeEvent: {layout: {height: 200}}});

    expect(scrollView.instance.scrollTo).toHaveBeenCalledWith({
      y: 212,
      animated: false,
    });
  });
});
