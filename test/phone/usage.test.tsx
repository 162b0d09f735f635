import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { press, signIn } from './app';

test("the usage chart draws, and follows a screen reader's swipe", async () => {
  await signIn('348 100 0001');
  await press('Consumi e addebiti');
  const chart = await screen.findByRole('slider', { name: 'Dati per giorno' });
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 296 } } });
  expect(chart).toHaveAccessibilityValue({ text: /8 gennaio/ });

  await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(chart).toHaveAccessibilityValue({ text: /7 gennaio/ });
});
