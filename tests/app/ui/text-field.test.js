import { fireEvent } from 'expo-router/testing-library';
import { Platform, TextInput } from 'react-native';
import { find, launchApp, search } from '../../support/render-app';

test('the last query is selected on focus, on Android without the prop that would select a typed letter', async () => {
  const isAndroid = Platform.OS === 'android';
  await launchApp();
  await search('light');
  const field = await find('Word or phrase');
  fireEvent(field, 'focus');
  expect(field.props.selectTextOnFocus).toBe(!isAndroid);
  expect(TextInput.prototype.setSelection.mock.calls).toEqual(isAndroid ? [[0, 5]] : []);
});
