import { useEffect, useEffectEvent } from 'react';
import { Keyboard, TextInput, type ScrollView } from 'react-native';
import { spacing } from '../styles';

/** Leaves room for the field's hint or error. */
const BOTTOM_MARGIN = spacing.xxl;

function scrollToFocusedInput(scrollView: ScrollView): void {
  const input = TextInput.State.currentlyFocusedInput();
  const viewport = scrollView.getNativeScrollRef();
  if (!input || !viewport) return;
  viewport.measureInWindow((_viewportX, viewportY, _viewportWidth, viewportHeight) =>
    input.measureInWindow((_inputX, inputY, _inputWidth, inputHeight) => {
      const maxInputOffset = viewportHeight - inputHeight - BOTTOM_MARGIN;
      if (inputY - viewportY <= maxInputOffset) return;
      // The callback does not run for an input outside the scroll view, such as one in a footer.
      input.measureLayout(viewport, (_contentX, contentY) =>
        scrollView.scrollTo({ y: contentY - maxInputOffset }),
      );
    }),
  );
}

/** Keeps the focused input visible. `KeyboardAvoidingView` shrinks a scroll view, but does not scroll it. */
export function useFocusedInputScroll(getScrollView: () => ScrollView | null | undefined): void {
  const handleKeyboardShown = useEffectEvent(() => {
    const scrollView = getScrollView();
    if (scrollView) scrollToFocusedInput(scrollView);
  });
  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', () => handleKeyboardShown());
    return () => subscription.remove();
  }, []);
}
