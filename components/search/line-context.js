import { createContext, useContext } from 'react';

/** The line being drawn. Its words reach the screen through this, so that a refill leaves the views around them alone. */
export const LineContext = createContext(null);

export const useLine = () => useContext(LineContext);
