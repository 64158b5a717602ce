import { screen } from 'expo-router/testing-library';
import { speak } from 'expo-speech';
import {
  changeAppState,
  eventually,
  find,
  launchApp,
  press,
  relaunchApp,
  resultLabel,
  search,
} from '../support/render-app.js';

test('British can be chosen on Free, and the rhymes and the voice then follow it', async () => {
  await launchApp({ plan: 'free', url: '/settings' });
  expect(await find('American')).toBeChecked();
  await press('British');
  expect(screen.getByLabelText('British')).toBeChecked();
  await changeAppState('background');

  await relaunchApp({ plan: 'pro' });
  await search('sauce');
  await press(resultLabel('horse'));
  await press('Listen');
  await eventually(() => expect(speak).toHaveBeenCalledWith('horse', expect.objectContaining({ language: 'en-GB' })));
});
