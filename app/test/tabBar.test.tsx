import { fireEvent, screen } from '@testing-library/react-native';
import { advanceTime, createPhone } from './support/phone';

test('a screen reader is told which tab is open', async () => {
  await (await createPhone()).launchSignedIn();

  fireEvent.press(await screen.findByLabelText('Calendar'));
  await advanceTime(100);

  expect(screen.getByLabelText('Calendar')).toBeSelected();
  expect(screen.getByLabelText('Feed')).not.toBeSelected();
});
