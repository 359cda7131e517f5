/* React Native's and the date picker's own JavaScript runs here. Only the native modules under it are stand-ins. */
import DateDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker';
import TimeDialog from '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker';
import { act, render, screen } from '@testing-library/react-native';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Platform,
  RefreshControl,
} from 'react-native';
import ActionSheets from 'react-native/Libraries/ActionSheetIOS/NativeActionSheetManager';
import NativeView from 'react-native/Libraries/Components/View/ViewNativeComponent';
import ShareIntents from 'react-native/Libraries/Share/NativeShareModule';
import NativeAppearance from 'react-native/Libraries/Utilities/NativeAppearance';
import { PaperProvider } from 'react-native-paper';
import { MomentInput } from '../src/screens/RequestFormScreen/components/MomentInput';
import { store } from '../src/store';
import { toastShown } from '../src/store/toast';
import { DARK, LIGHT } from '../src/theme/palettes';
import { THEMES } from '../src/theme/themes';
import { phone, resetPhone } from './support/expo-location';
import {
  CARD,
  fire,
  press,
  pressText,
  sees,
  seesNo,
  settle,
  startApp,
} from './support/signed-in-app';

jest.useFakeTimers();
jest.unmock('react-native/Libraries/Components/View/View');
jest.unmock('react-native/Libraries/Utilities/useColorScheme');
jest.unmock('@react-native-community/datetimepicker');

jest.mock('react-native/Libraries/Utilities/NativeAppearance', () => {
  const appearance = {
    system: 'light',
    override: 'unspecified',
    getColorScheme: () =>
      appearance.override === 'unspecified'
        ? appearance.system
        : appearance.override,
    setColorScheme(scheme) {
      appearance.override = scheme;
      require('react-native').DeviceEventEmitter.emit('appearanceChanged', {
        colorScheme: appearance.getColorScheme(),
      });
    },
    addListener() {},
    removeListeners() {},
  };
  return { __esModule: true, default: appearance };
});
jest.mock('react-native/Libraries/Share/NativeShareModule', () => ({
  share: jest.fn(),
}));
jest.mock(
  'react-native/Libraries/ActionSheetIOS/NativeActionSheetManager',
  () => ({ showShareActionSheetWithOptions: jest.fn() }),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker',
  () => ({ open: jest.fn() }),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleTimePicker',
  () => ({ open: jest.fn() }),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialDatePicker',
  () => ({}),
);
jest.mock(
  '@react-native-community/datetimepicker/src/specs/NativeModuleMaterialTimePicker',
  () => ({}),
);

// With the real View, a ref leads here.
Object.assign(NativeView.prototype, {
  measure() {},
  measureLayout() {},
  setNativeProps() {},
});

const ANDROID = Platform.OS === 'android';

beforeEach(() => void resetPhone());

describe('a screen reader', () => {
  const announce = AccessibilityInfo.announceForAccessibilityWithOptions;
  beforeEach(() => announce.mockClear());

  function nativeViewsAround(text) {
    const views = [];
    let view = screen
      .getAllByText(text, { includeHiddenElements: true })
      .at(-1);
    for (; view; view = view.parent)
      if (typeof view.type === 'string') views.push(view.props);
    return views;
  }
  const reaches = (text) =>
    !nativeViewsAround(text).some((props) =>
      ANDROID
        ? props.importantForAccessibility === 'no-hide-descendants'
        : props.accessibilityElementsHidden,
    );
  const says = (text) =>
    ANDROID
      ? nativeViewsAround(text).some(
          (props) => props.accessibilityLiveRegion === 'polite',
        )
      : announce.mock.calls.some(([words]) => text.test(words));

  test('reaches only the topmost sheet or overlay', async () => {
    await startApp();
    await press('My location · 25 km');
    expect(['Nearby', 'Done'].map(reaches)).toEqual([false, true]);
    await press('Done');
    expect(reaches('Nearby')).toBe(true);

    await press('My items');
    await press('Upload item');
    await press('Preview');
    await pressText('Approximate area');
    expect(
      ['Publish', 'Keep editing', 'Approximate area'].map(reaches),
    ).toEqual([false, false, true]);
    await press('Close');
    expect(['Publish', 'Keep editing'].map(reaches)).toEqual([false, true]);
  });

  test('says an error and a toast', async () => {
    phone.permission = 'denied';
    await startApp();
    act(() => void store.dispatch(toastShown('Link copied')));
    expect(says(/^Link copied/)).toBe(true);
    await press('Home area · 25 km');
    await pressText('My location');
    expect(says(/^Your position is not available/)).toBe(true);
  });

  test('says the calendar’s month when it changes, and not before', async () => {
    jest.setSystemTime(new Date('2031-03-15T12:00'));
    await startApp();
    await pressText('Sample kayak');
    await pressText('Every day is free.');
    expect(announce).not.toHaveBeenCalled();
    await press('Next month');
    expect(says(/^April 2031/)).toBe(true);
  });
});

test('the system’s dialogs take the app’s theme, and System follows the phone again', async () => {
  const textIs = ({ onSurface }) =>
    expect(screen.getByText('Edit profile')).toHaveStyle({ color: onSurface });
  await startApp();
  expect(NativeAppearance.getColorScheme()).toBe('dark');
  await press('Profile');
  await pressText('System');
  textIs(LIGHT);

  NativeAppearance.system = 'dark';
  act(() =>
    DeviceEventEmitter.emit('appearanceChanged', {
      colorScheme: NativeAppearance.getColorScheme(),
    }),
  );
  textIs(DARK);
  await pressText('Light');
  expect(NativeAppearance.getColorScheme()).toBe('light');
});

test('a pull spins until the feed has reloaded or failed, and asks for a new position', async () => {
  let answer;
  const feed = jest.fn(() => ({ items: [CARD], nextCursor: null }));
  const control = () => screen.UNSAFE_getByType(RefreshControl);
  async function pull(result) {
    feed.mockReturnValueOnce(new Promise((resolve) => (answer = resolve)));
    await fire(control(), 'refresh');
    expect(control().props.refreshing).toBe(true);
    answer(result);
    await settle();
    expect(control().props.refreshing).toBe(false);
  }
  await startApp({ routes: { 'GET /items': feed } });

  await pull({ items: [{ ...CARD, title: 'Sample canoe' }], nextCursor: null });
  await pull({ code: 'unavailable', message: 'Try again soon.' });
  sees('Sample canoe');
  sees('This may be out of date. Try again soon.');

  phone.at = { lat: 48.85, lng: 2.35 };
  await fire(control(), 'refresh');
  expect(feed.mock.lastCall[0].params).toMatchObject(phone.at);
});

test('the date pickers give a day and a time, and nothing if they are dismissed', async () => {
  const [earliest, value, day, chosen] = [
    '10T08:00',
    '12T10:00',
    '20T10:00',
    '20T14:30',
  ].map((moment) => new Date(`2031-03-${moment}`));
  const answer = (action, moment) => ({
    action,
    timestamp: moment?.getTime(),
    utcOffset: 0,
  });
  const onChange = jest.fn();
  render(
    <PaperProvider theme={THEMES.dark}>
      <MomentInput
        label="Start"
        value={value}
        earliest={earliest}
        onChange={onChange}
      />
    </PaperProvider>,
  );

  if (ANDROID) {
    DateDialog.open
      .mockResolvedValueOnce(answer('dismissedAction'))
      .mockResolvedValue(answer('dateSetAction', day));
    TimeDialog.open
      .mockResolvedValueOnce(answer('dismissedAction'))
      .mockResolvedValue(answer('timeSetAction', chosen));
    await settle();
    for (let tries = 0; tries < 3; tries += 1) await press(/^Start/);
    expect(DateDialog.open.mock.lastCall).toMatchObject([
      { value: +value, minimumDate: +earliest },
    ]);
    expect(TimeDialog.open.mock.calls).toMatchObject([
      [{ value: +day }],
      [{ value: +day }],
    ]);
  } else {
    const picker = screen.getByLabelText('Start');
    expect(picker.props).toMatchObject({
      mode: 'datetime',
      date: +value,
      minimumDate: +earliest,
      themeVariant: 'dark',
    });
    await fire(picker, 'pickerDismiss');
    await fire(picker, 'change', { nativeEvent: answer(undefined, chosen) });
  }
  expect(onChange.mock.calls).toEqual([[chosen]]);
});

test('the share sheet gets the title and link, and the link is shown if it cannot open', async () => {
  const link = 'http://computer.test:4000/items/item';
  const failure = new Error('No activity');
  ShareIntents.share
    .mockResolvedValueOnce({ action: 'sharedAction' })
    .mockRejectedValueOnce(failure);
  ActionSheets.showShareActionSheetWithOptions
    .mockImplementationOnce((options, onFailure, onClose) => onClose(false))
    .mockImplementationOnce((options, onFailure) => onFailure(failure));
  await startApp();
  await pressText('Sample kayak');

  await press('Share');
  const sheet = ANDROID
    ? ShareIntents.share
    : ActionSheets.showShareActionSheetWithOptions;
  expect(sheet.mock.lastCall[0].message).toBe(`Sample kayak ${link}`);
  seesNo(/Link copied|computer\.test/);
  await press('Share');
  sees(link);
});
