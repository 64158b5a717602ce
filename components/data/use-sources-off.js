import { useSelector } from 'react-redux';

import { ONLINE_SOURCES } from '../../api/providers/sources.js';
import { selectSettings } from '../../api/store/settings.js';
import { selectLoadStatus } from '../../api/store/status.js';

const ALL_SOURCES = ONLINE_SOURCES.map(({ id }) => id);

/** The ids of the sources that the writer has switched off, or null until their settings have been read. */
export const selectSourcesOff = (state) =>
  selectLoadStatus(state, 'settings') === 'loaded' ? selectSettings(state).sourcesOff : null;

/** The ids of the sources that must be sent nothing: all of them until the settings have been read. */
export const useSourcesOff = () => useSelector(selectSourcesOff) ?? ALL_SOURCES;
