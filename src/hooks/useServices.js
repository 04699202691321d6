import { createContext, useContext } from 'react';

/** The device services from the entry point, plus `database` and `reminderScheduler`. */
export const ServicesContext = createContext(null);

export function useServices() {
  return useContext(ServicesContext);
}
