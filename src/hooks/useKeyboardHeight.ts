import { useEffect, useState } from 'react';
import { Keyboard, Platform } from 'react-native';

/** Returns the height of the on-screen keyboard, or 0 while it is hidden. */
export function useKeyboardHeight(): number {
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
  return height;
}
