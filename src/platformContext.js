import { createContext, useContext } from 'react'

export const PlatformContext = createContext(null)

/** The platform object; see docs/platform.md. */
export function usePlatform () {
  return useContext(PlatformContext)
}
