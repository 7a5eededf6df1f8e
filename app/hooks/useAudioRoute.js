import { useEffect, useState } from "react";
import { useServices } from "../context/ServicesProvider";

/** Returns { inputName, outputName }. */
export function useAudioRoute() {
  const { audioRoute } = useServices();
  const [route, setRoute] = useState(audioRoute.getRoute);
  useEffect(() => audioRoute.subscribe(() => setRoute(audioRoute.getRoute())), [audioRoute]);
  return route;
}
