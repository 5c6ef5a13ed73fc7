import { createContext } from 'react';

/** Lets `Screen` and `QueryView` show their offline states without a prop on every use. */
export const OnlineContext = createContext(true);
