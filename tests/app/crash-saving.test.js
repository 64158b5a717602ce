import { screen } from 'expo-router/testing-library';
import { find, launchApp, press, relaunchApp } from '../support/render-app.js';

// Saves as it unmounts, as the draft editor does, and fails when pressed.
jest.mock('../../components/upgrade/pro-features', () => {
  const { useEffect, useState } = require('react');
  const { useDispatch } = require('react-redux');
  const { addFavourite } = require('../../api/store/favourites.js');
  const { Button } = require('../../components/ui/button');
  return {
    ProFeatures() {
      const dispatch = useDispatch();
      const [hasFailed, setHasFailed] = useState(false);
      useEffect(() => () => dispatch(addFavourite({ word: 'night', type: 'perfect', fromQuery: 'light' })), [dispatch]);
      if (hasFailed) throw new Error('Failed');
      return <Button title="Fail" onPress={() => setHasFailed(true)} />;
    },
  };
});

test('what a failing screen saves on its way out is there after a restart', async () => {
  jest.spyOn(console, 'error').mockImplementation(() => {}); // React logs every error that a boundary catches.
  await launchApp({ url: '/upgrade' });
  await press('Fail');
  await find('Carry on');

  await relaunchApp({ url: '/favourites' });
  expect(await screen.findByText('night')).toBeOnTheScreen();
});
