import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

/** Returns the distance from the window's bottom edge to the keyboard's top, or 0 with none. */
export function useKeyboardHeight(): number {
  const { bottom } = useSafeAreaInsets();
  const [height, setHeight] = useState(0);
  useEffect(() => {
    // Android emits only the "did" events.
    const tense = Platform.OS === 'ios' ? 'Will' : 'Did';
    const showSubscription = Keyboard.addListener(`keyboard${tense}Show`, (event) =>
      setHeight(event.endCoordinates.height)
    );
    const hideSubscription = Keyboard.addListener(`keyboard${tense}Hide`, () => setHeight(0));
    return () => {
      showSubscription.remove();
      hideSubscription.remove();
    };
  }, []);
  // Android reports the height without the navigation bar below the keyboard.
  return height > 0 && Platform.OS === 'android' ? height + bottom : height;
}
