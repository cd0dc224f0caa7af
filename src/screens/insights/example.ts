import {createContext} from 'react';

/** True around made-up figures, which say so and read none of the user's rows. */
export const IsExample = createContext(false);
