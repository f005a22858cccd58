// localStorage keys, which the end-to-end fixtures also write before the page loads.
export const CREDENTIALS_STORAGE_KEY = 'beepmarkDev:credentials'
export const SIMULATION_STORAGE_KEY = 'beepmarkDev:simulation'
