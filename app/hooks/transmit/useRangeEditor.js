import { useSettings, useSettingsState } from "../../context/AppSettingsProvider";
import { useTransmitter } from "../../context/TransmitProvider";
import { moveRangeEdge, selectRange } from "../../dsp/frequencyRange";

export const EDGE_LABELS = { fMinHz: "Lowest frequency", fMaxHz: "Highest frequency" };

export function useRangeEditor() {
  const settingsState = useSettingsState();
  const transmitter = useTransmitter();
  const range = useSettings(selectRange);

  // Reads the store, not `range`: both knobs can move between two renders.
  function moveEdge(edge, frequencyHz) {
    const settings = settingsState.getState();
    const nextRange = moveRangeEdge(settings, edge, frequencyHz);
    if (nextRange[edge] === settings[edge]) transmitter.postponeEncode();
    else settingsState.setState(nextRange);
  }

  /** Sets a typed value, unsnapped. frequencyHz must be within getEdgeLimits. */
  function setEdge(edge, frequencyHz) {
    settingsState.setState({ [edge]: frequencyHz });
  }

  return { range, moveEdge, setEdge };
}
