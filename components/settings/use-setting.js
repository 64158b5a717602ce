import { useSelector } from 'react-redux';
import { selectEffectiveSettings } from '../../api/store/settings.js';

/** One setting, as the plan allows it. */
export const useSetting = (name) => useSelector((state) => selectEffectiveSettings(state)[name]);
