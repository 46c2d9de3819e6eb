import { fireEvent, render, screen } from '@testing-library/react-native';
import { SliderRow } from '@/components/SliderRow';

it.each([
  ['increment', 3, 4],
  ['decrement', 3, 2],
  ['increment', 8, 8],
])('commits a VoiceOver %s from %d as %d', (actionName, value, expectedValue) => {
  const onCommit = jest.fn();
  render(
    <SliderRow
      label="Width"
      value={value}
      minimum={0}
      maximum={8}
      onPreview={jest.fn()}
      onCommit={onCommit}
    />
  );

  fireEvent(screen.getByRole('slider', { name: 'Width' }), 'accessibilityAction', {
    nativeEvent: { actionName },
  });

  expect(onCommit).toHaveBeenCalledWith(expectedValue);
});
