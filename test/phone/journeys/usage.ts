import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';

import { asEmployee, press } from '../phone';

test("the usage chart draws, and follows a screen reader's swipe", async () => {
  await asEmployee();
  await press('Consumi e addebiti');
  const chart = await screen.findByRole('slider', { name: 'Dati per giorno' });
  await fireEvent(chart, 'layout', { nativeEvent: { layout: { width: 296 } } });
  expect(chart).toHaveAccessibilityValue({ text: /8 gennaio/ });

  await fireEvent(chart, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(chart).toHaveAccessibilityValue({ text: /7 gennaio/ });
});
