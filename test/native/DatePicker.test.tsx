import DateTimePicker, {
  DateTimePickerAndroid,
} from '@react-native-community/datetimepicker';
import {fireEvent, render, screen} from '@testing-library/react-native';
import {I18nextProvider} from 'react-i18next';
import {createI18n} from '../../src/i18n/createI18n';
import {AndroidDatePicker, IosDatePicker} from '../../src/native/DatePicker';
import {createStores, StoresContext} from '../../src/stores';
import {createFakeServices} from '../support/fakeServices';
import {advanceTime, pressButton} from '../support/steps';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: () => null,
  DateTimePickerAndroid: {open: jest.fn(), dismiss: jest.fn()},
}));
jest.mock('react-native-localize', () => ({uses24HourClock: () => true}));

const SELECTED_VALUE = new Date(2027, 2, 15, 12);
const CHANGE_EVENT = {
  nativeEvent: {timestamp: SELECTED_VALUE.getTime(), utcOffset: 0},
};

function buildProps() {
  return {
    mode: 'date',
    value: new Date(2027, 0, 11, 12),
    locale: 'en-GB',
    title: 'Expires on',
    onConfirm: jest.fn(),
    onCancel: jest.fn(),
  } as const;
}

describe('AndroidDatePicker', () => {
  const openDialog = jest.mocked(DateTimePickerAndroid.open);
  beforeEach(() => jest.clearAllMocks());

  it('confirms the value of the dialog', () => {
    const props = buildProps();
    render(<AndroidDatePicker {...props} />);

    openDialog.mock.lastCall?.[0].onValueChange?.(CHANGE_EVENT, SELECTED_VALUE);

    expect(props.onConfirm).toHaveBeenCalledWith(SELECTED_VALUE);
  });

  it('cancels when the dialog is dismissed', () => {
    const props = buildProps();
    render(<AndroidDatePicker {...props} />);

    openDialog.mock.lastCall?.[0].onDismiss?.();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
  });

  it('does not reopen the dialog when its parent renders', () => {
    render(<AndroidDatePicker {...buildProps()} />);

    screen.rerender(<AndroidDatePicker {...buildProps()} />);

    expect(openDialog).toHaveBeenCalledTimes(1);
  });

  it('closes the dialog when it unmounts', () => {
    render(<AndroidDatePicker {...buildProps()} />);

    screen.unmount();

    expect(DateTimePickerAndroid.dismiss).toHaveBeenCalledWith('date');
  });
});

describe('IosDatePicker', () => {
  async function selectValue() {
    const props = buildProps();
    render(
      <I18nextProvider i18n={createI18n('en')}>
        <StoresContext value={createStores(createFakeServices())}>
          <IosDatePicker {...props} />
        </StoresContext>
      </I18nextProvider>,
    );
    await advanceTime();
    fireEvent(
      screen.UNSAFE_getByType(DateTimePicker),
      'valueChange',
      CHANGE_EVENT,
      SELECTED_VALUE,
    );
    return props;
  }

  it('confirms the selection on Done', async () => {
    const props = await selectValue();

    await pressButton('Done');
    await advanceTime();

    expect(props.onConfirm.mock.calls).toEqual([[SELECTED_VALUE]]);
  });

  it('discards the selection on Cancel', async () => {
    const props = await selectValue();

    await pressButton('Cancel');
    await advanceTime();

    expect(props.onCancel).toHaveBeenCalledTimes(1);
    expect(props.onConfirm).not.toHaveBeenCalled();
  });
});
