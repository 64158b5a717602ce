import { useSelector } from 'react-redux';

import { ONLINE_SOURCES } from '../../api/providers/sources.js';
import { selectSettings } from '../../api/store/settings.js';
import { selectLoadStatus } from '../../api/store/status.js';

export const ALL_SOURCES = ONLINE_SOURCES.map(({ id }) => id);

const selectSourcesOff = (state) =>
  selectLoadStatus(state, 'settings') === 'loaded' ? selectSettings(state).sourcesOff : ALL_SOURCES;

/** The ids of the sources that must be sent nothing: ALL_SOURCES until the writer's settings have been read. */
export const useSourcesOff = () => useSelector(selectSourcesOff);
