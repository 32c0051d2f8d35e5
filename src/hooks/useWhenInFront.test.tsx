import { router, Stack } from 'expo-router';
import { act, renderRouter, screen } from 'expo-router/testing-library';
import { Text } from 'react-native';
import { createStore } from 'zustand';
import { useWhenInFront } from './useWhenInFront';

function openTwoScreens() {
  const store = createStore(() => ({ count: 0 }));
  function Count({ name }) {
    return <Text testID={name}>{useWhenInFront(store, ({ count }) => count)}</Text>;
  }
  renderRouter({
    _layout: () => <Stack />,
    index: () => <Count name="behind" />,
    front: () => <Count name="front" />,
  });
  act(() => router.push('/front'));
  act(() => store.setState({ count: 1 }));
}

const shownBy = (name) => screen.getByTestId(name, { includeHiddenElements: true }).props.children;

test('the screen in front follows at once, and the one behind when the app is idle', async () => {
  openTwoScreens();
  expect([shownBy('front'), shownBy('behind')]).toEqual([1, 0]);
  await act(() => jest.advanceTimersByTimeAsync(1000));
  expect(shownBy('behind')).toBe(1);
});

test('a screen that comes to the front waits for no idle moment', () => {
  openTwoScreens();
  act(() => router.back());
  expect(shownBy('behind')).toBe(1);
});
