import { createContext } from 'react';

// Holds the Set of the mounted error views of the enclosing FormScreen.
export const ErrorViewsContext = createContext(null);
