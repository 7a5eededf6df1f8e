import { useSettings, useUpdateSettings } from "../../context/AppSettingsProvider";
import { useIsSending } from "../../context/TransmitProvider";
import { useInputSheet } from "../../hooks/transmit/useInputSheet";
import CallsignSheet from "./CallsignSheet";
import { ActionRow, ContentRow, SettingsGroup, SwitchRow } from "./SettingsRow";

export default function StationSettings() {
  const { callsign, morseIdEnabled, licenceAckHidden } = useSettings();
  const updateSettings = useUpdateSettings();
  const isSending = useIsSending();
  const { openSheetId, openSheet, closeSheet } = useInputSheet();
  const licenceRowProps = { icon: "ribbon-outline", label: "Licence reminder" };

  function setMorseId(isEnabled) {
    if (callsign) updateSettings({ morseIdEnabled: isEnabled });
    else openSheet("callsignForMorseId");
  }

  function saveCallsign(nextCallsign) {
    const isMorseIdRequested = morseIdEnabled || openSheetId === "callsignForMorseId";
    updateSettings({
      callsign: nextCallsign,
      morseIdEnabled: isMorseIdRequested && nextCallsign !== "",
    });
    closeSheet();
  }

  return (
    <SettingsGroup title="Station">
      <ActionRow
        icon="id-card-outline"
        label="Callsign"
        value={callsign || "Add"}
        disabled={isSending}
        onPress={() => openSheet("callsign")}
      />
      <SwitchRow
        icon="ellipsis-horizontal"
        label="Morse ID"
        description="Your callsign after each picture"
        value={morseIdEnabled && callsign !== ""}
        disabled={isSending}
        onChange={setMorseId}
      />
      {licenceAckHidden ? (
        <ActionRow
          {...licenceRowProps}
          description="Hidden"
          value="Reset"
          onPress={() => updateSettings({ licenceAckHidden: false })}
        />
      ) : (
        <ContentRow {...licenceRowProps} description="Shown before the first send of a session" />
      )}
      {openSheetId && (
        <CallsignSheet callsign={callsign} onSave={saveCallsign} onClose={closeSheet} />
      )}
    </SettingsGroup>
  );
}
