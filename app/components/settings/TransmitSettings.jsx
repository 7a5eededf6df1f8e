import { useNavigation } from "@react-navigation/native";
import { useSettings, useUpdateSettings } from "../../context/AppSettingsProvider";
import { useIsSending } from "../../context/TransmitProvider";
import { HEADER_TONE_LIMITS_MS } from "../../storage/settingsSchema";
import ChipRow from "../common/ChipRow";
import ValueSlider from "../common/ValueSlider";
import { ActionRow, ContentRow, SettingsGroup, SwitchRow } from "./SettingsRow";

const MIN_RELIABLE_HEADER_MS = 600;
const SIDEBAND_OPTIONS = [
  { value: "USB", label: "USB" },
  { value: "LSB", label: "LSB" },
];

export default function TransmitSettings() {
  const navigation = useNavigation();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const isSending = useIsSending();
  const isHeaderShort = settings.headerToneMs < MIN_RELIABLE_HEADER_MS;

  return (
    <SettingsGroup title={isSending ? "Transmit · locked while sending" : "Transmit"}>
      <SwitchRow
        icon="musical-note-outline"
        label="Header tone"
        description="Plays before the picture"
        value={settings.headerToneEnabled}
        disabled={isSending}
        onChange={(headerToneEnabled) => updateSettings({ headerToneEnabled })}
      />
      <ContentRow
        icon="timer-outline"
        label="Header length"
        description={
          isHeaderShort
            ? `Below ${MIN_RELIABLE_HEADER_MS} ms, receivers may not detect it`
            : "Long enough for receivers to detect"
        }
        descriptionTone={isHeaderShort ? "warning" : "secondary"}
      >
        <ValueSlider
          label="Length"
          value={settings.headerToneMs}
          valueText={`${settings.headerToneMs} ms`}
          limits={HEADER_TONE_LIMITS_MS}
          step={50}
          disabled={isSending}
          onChange={(value) => updateSettings({ headerToneMs: Math.round(value) })}
        />
      </ContentRow>
      <ContentRow
        icon="swap-horizontal"
        label="Sideband"
        description="LSB mirrors the picture so that it reads correctly on an SDR's RF waterfall. An audio waterfall, like Glowfall's or fldigi's, will then see it mirrored."
      >
        <ChipRow
          label="Sideband"
          options={SIDEBAND_OPTIONS}
          value={settings.sideband}
          disabled={isSending}
          onChange={(sideband) => updateSettings({ sideband })}
        />
      </ContentRow>
      <SwitchRow
        icon="swap-vertical"
        label="Flip"
        description="For waterfalls that scroll upward"
        value={settings.flipEnabled}
        disabled={isSending}
        onChange={(flipEnabled) => updateSettings({ flipEnabled })}
      />
      <SwitchRow
        icon="mic-outline"
        label="VOX hold"
        description="A quiet tone keeps the radio keyed through black rows"
        value={settings.voxHoldEnabled}
        disabled={isSending}
        onChange={(voxHoldEnabled) => updateSettings({ voxHoldEnabled })}
      />
      <ActionRow
        icon="volume-medium-outline"
        label="Output volume"
        description="Raise it until ALC just moves, then back off"
        onPress={() => navigation.navigate("OutputVolume")}
      />
    </SettingsGroup>
  );
}
