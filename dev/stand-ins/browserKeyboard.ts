import { DeviceEventEmitter, Keyboard } from 'react-native';

/**
 * A browser reports no on-screen keyboard. Returns a function that covers the bottom of the window
 * with a blank one and sends the events of a phone; a height of 0 hides it.
 */
export function installKeyboard(): (height: number) => void {
  const element = Object.assign(document.createElement('div'), { id: 'keyboard' });
  document.body.append(element);

  function setKeyboardHeight(height: number): void {
    element.style.height = `${height}px`;
    const eventName = height > 0 ? 'keyboardDidShow' : 'keyboardDidHide';
    DeviceEventEmitter.emit(eventName, { endCoordinates: { height } });
  }

  const blurField = Keyboard.dismiss;
  Keyboard.addListener = (eventName, listener) =>
    DeviceEventEmitter.addListener(eventName, listener);
  Keyboard.dismiss = () => {
    blurField();
    setKeyboardHeight(0);
  };
  return setKeyboardHeight;
}
