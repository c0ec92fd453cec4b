import { useCallback, useEffect, useRef, type RefObject } from 'react';
import { Keyboard, type LayoutChangeEvent, type ScrollView } from 'react-native';

/**
 * Keeps the search field and its matches above the keyboard. Returns the `onLayout` handler of the search.
 * The scroll view clamps the offset, so the clues above stay visible as far as they fit.
 */
export function useScrollToSearch(scrollRef: RefObject<ScrollView | null>, isSearching: boolean) {
  const searchOffset = useRef(0);
  const scrollToSearch = useCallback(
    () => scrollRef.current?.scrollTo({ y: searchOffset.current }),
    [scrollRef],
  );

  useEffect(() => {
    const subscription = Keyboard.addListener('keyboardDidShow', scrollToSearch);
    return () => subscription.remove();
  }, [scrollToSearch]);

  return function handleSearchLayout({ nativeEvent }: LayoutChangeEvent) {
    searchOffset.current = nativeEvent.layout.y;
    if (isSearching) scrollToSearch();
  };
}
