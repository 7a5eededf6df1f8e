/** The settings that affect the transmitted audio, under encodeTransmission's option names. */
export function selectSignalSettings(settings) {
  return {
    resolution: settings.resolution,
    callsign: settings.callsign,
    fMinHz: settings.fMinHz,
    fMaxHz: settings.fMaxHz,
    enhance: settings.enhanceEnabled,
    headerToneMs: settings.headerToneEnabled ? settings.headerToneMs : 0,
    sideband: settings.sideband,
    flip: settings.flipEnabled,
    morseCallsign: settings.morseIdEnabled ? settings.callsign : "",
    voxHold: settings.voxHoldEnabled,
  };
}
