import { useNavigation } from '@react-navigation/native';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { useState } from 'react';
import {
  AccessibilityInfo,
  DeviceEventEmitter,
  Keyboard,
  KeyboardAvoidingView,
  ScrollView,
  StyleSheet,
  TextInput,
  type HostInstance,
} from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { fireGestureHandler } from 'react-native-gesture-handler/jest-utils';
import { getAnimatedStyle } from 'react-native-reanimated';
import { showToast } from '../../services/toast';
import { advanceTime, PREVIOUS_SCREEN_TEXT, renderScreen } from '../../testing';
import { ArcadeGameLayout } from '../arcade/ArcadeGameLayout';
import { ErrorNotice, ListRow, Screen, Sheet, SheetPresence, SheetRoute, Text } from '.';

const VIEWPORT = { y: 100, height: 300 };
const INPUT_HEIGHT = 104;

function buildMeasuredView(windowY: number, height: number): HostInstance {
  const view: Pick<HostInstance, 'measureInWindow' | 'measureLayout'> = {
    measureInWindow: onMeasured => onMeasured(0, windowY, 393, height),
    measureLayout: (_ancestor, onMeasured) => onMeasured(0, windowY - VIEWPORT.y, 393, height),
  };
  return view as HostInstance;
}

/** Opens the keyboard for an input at `contentY` in a screen's content, and returns the spy on `scrollTo`. */
async function focusInputAt(contentY: number) {
  await renderScreen(() => <Screen>{null}</Screen>);
  jest
    .spyOn(ScrollView.prototype, 'getNativeScrollRef')
    .mockReturnValue(buildMeasuredView(VIEWPORT.y, VIEWPORT.height));
  jest
    .spyOn(TextInput.State, 'currentlyFocusedInput')
    .mockReturnValue(buildMeasuredView(VIEWPORT.y + contentY, INPUT_HEIGHT));
  const scrollTo = jest.spyOn(ScrollView.prototype, 'scrollTo').mockClear();
  act(() => void DeviceEventEmitter.emit('keyboardDidShow', {}));
  return scrollTo;
}

test('a screen scrolls an input that the keyboard covers into view', async () => {
  const scrollTo = await focusInputAt(500);

  expect(scrollTo).toHaveBeenCalledWith({ y: 336 });
});

test('a screen does not scroll to an input that is already visible', async () => {
  const scrollTo = await focusInputAt(40);

  expect(scrollTo).not.toHaveBeenCalled();
});

test('VoiceOver speaks an error notice', async () => {
  await renderScreen(() => <ErrorNotice message="Not saved" />);

  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Not saved');
});

test('VoiceOver stays inside a sheet', async () => {
  await renderScreen(() => <Sheet onClose={jest.fn()}>{null}</Sheet>);

  expect(screen.UNSAFE_getByProps({ role: 'dialog' }).props.accessibilityViewIsModal).toBe(true);
});

test('a dragged sheet returns when onClose keeps it open', async () => {
  await renderScreen(() => <Sheet onClose={jest.fn()}>{null}</Sheet>);
  const panel = screen.UNSAFE_root.findAll(({ props }) => props.jestAnimatedStyle?.value?.transform)[0];
  const { gesture } = screen.UNSAFE_getByType(GestureDetector).props;

  fireGestureHandler(gesture, Array(4).fill({ translationY: 200 }));
  await advanceTime(100);
  expect(getAnimatedStyle(panel).transform).toEqual([{ translateY: 200 }]);
  await advanceTime();

  expect(getAnimatedStyle(panel).transform).toEqual([{ translateY: 0 }]);
});

test('a sheet dismisses the keyboard of the screen under it', async () => {
  const dismissKeyboard = jest.spyOn(Keyboard, 'dismiss');

  await renderScreen(() => <Sheet onClose={jest.fn()}>{null}</Sheet>);

  expect(dismissKeyboard).toHaveBeenCalled();
});

function ScreenWithSheet() {
  const [isOpen, setIsOpen] = useState(true);
  return (
    <>
      <Screen>{null}</Screen>
      <SheetPresence>
        {isOpen && (
          <Sheet title="Details" onClose={() => setIsOpen(false)}>
            {null}
          </Sheet>
        )}
      </SheetPresence>
    </>
  );
}

function SheetScreen() {
  return (
    <SheetRoute>
      <Sheet title="Details" onClose={useNavigation().goBack}>
        {null}
      </Sheet>
    </SheetRoute>
  );
}

const querySheetTitle = () => screen.queryByText('Details', { includeHiddenElements: true });

describe.each([ScreenWithSheet, SheetScreen])('the sheet of %p', component => {
  beforeEach(async () => {
    await renderScreen(component);
    fireEvent.press(screen.getByRole('button', { name: 'Close sheet' }));
  });

  test('stays mounted while it slides out', () => {
    expect(querySheetTitle()).not.toBeNull();
  });

  test('is hidden from VoiceOver while it slides out', () => {
    expect(screen.queryByText('Details')).toBeNull();
  });

  test('unmounts after it has slid out', async () => {
    await advanceTime();

    expect(querySheetTitle()).toBeNull();
  });
});

test('a sheet route that goes back twice closes only itself', async () => {
  await renderScreen(SheetScreen);
  const { onClose } = screen.UNSAFE_getByType(Sheet).props;

  act(() => onClose());
  act(() => onClose());
  await advanceTime();

  expect(screen.getByText(PREVIOUS_SCREEN_TEXT)).toBeOnTheScreen();
});

test('content without a footer ends its scroll above the home indicator', async () => {
  await renderScreen(() => <Screen>{null}</Screen>);

  const { style, contentContainerStyle } = screen.UNSAFE_getByType(ScrollView).props;

  expect(StyleSheet.flatten(contentContainerStyle).paddingBottom).toBeGreaterThan(-style.marginBottom);
});

test('a toast avoids the keyboard', async () => {
  await renderScreen(() => <Screen>{null}</Screen>);

  act(() => showToast('Saved'));

  expect(within(screen.UNSAFE_getByType(KeyboardAvoidingView)).getByText('Saved')).toBeOnTheScreen();
});

test('a toast appears only over the sheet when one is open', async () => {
  await renderScreen(ScreenWithSheet);

  act(() => showToast('Saved'));

  expect(within(screen.UNSAFE_getByType(Sheet)).getAllByText('Saved')).toEqual(
    screen.getAllByText('Saved', { includeHiddenElements: true }),
  );
});

test('a row limits its title to titleLineCount', async () => {
  await renderScreen(() => <ListRow title="twenty_letter_handle" titleLineCount={1} />);

  expect(screen.getByText('twenty_letter_handle')).toHaveProp('numberOfLines', 1);
});

test('a header offsets its title by the difference between its sides', async () => {
  await renderScreen(() => (
    <Screen title="Season Predictions" headerRight={<Text>1,250</Text>}>
      {null}
    </Screen>
  ));

  fireEvent(screen.getByText('1,250'), 'layout', { nativeEvent: { layout: { width: 90 } } });

  expect(screen.UNSAFE_root.findAll(({ props }) => props.style?.maxWidth === 58)).toHaveLength(1);
});

test('an arcade game without actions has no footer', async () => {
  await renderScreen(() => <ArcadeGameLayout kind="poll">{null}</ArcadeGameLayout>);

  expect(screen.UNSAFE_getByType(Screen).props.footer).toBeFalsy();
});
