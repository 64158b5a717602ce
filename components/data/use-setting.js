import { useCallback } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { selectEffectiveSettings, settingsChanged } from '../../api/store/settings.js';

/** One setting, as the plan allows it. */
export const useSetting = (name) => useSelector((state) => selectEffectiveSettings(state)[name]);

/** The same, with a function that changes it. */
export function useSettingState(name) {
  const dispatch = useDispatch();
  return [useSetting(name), useCallback((value) => dispatch(settingsChanged({ [name]: value })), [dispatch, name])];
}
