import { createContext } from 'react'

/** False around what stays mounted out of sight, such as the pages under a call. */
export const InView = createContext(true)
