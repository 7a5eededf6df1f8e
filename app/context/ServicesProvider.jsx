import { createContext, useContext } from "react";

const ServicesContext = createContext(null);

/** `services` are the device interfaces that docs/architecture.md describes. */
export function ServicesProvider({ services, children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

export function useServices() {
  return useContext(ServicesContext);
}
