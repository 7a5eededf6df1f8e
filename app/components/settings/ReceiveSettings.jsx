import { View } from "react-native";
import { useSettings, useUpdateSettings } from "../../context/AppSettingsProvider";
import { COLOR_COUNT } from "../../image/colorMaps";
import { createRaster } from "../../image/waterfall/raster";
import AppText from "../common/AppText";
import ChoiceCard from "../common/ChoiceCard";
import RasterView from "../crt/RasterView";
import styles from "./ReceiveSettings.styles";
import { ContentRow, SettingsGroup, SwitchRow } from "./SettingsRow";

const PALETTE_LABELS = { sdr: "SDR", phosphor: "Phosphor", grey: "Grey" };
const RAMP = createRaster({
  intensities: Uint8Array.from({ length: COLOR_COUNT }, (_, index) => index),
  width: COLOR_COUNT,
  height: 1,
});

export default function ReceiveSettings() {
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  return (
    <SettingsGroup title="Receive">
      <ContentRow
        icon="color-palette-outline"
        label="Palette"
        description="Colours of the waterfall and new pictures"
      >
        <View accessibilityRole="radiogroup" style={styles.palettes}>
          {Object.entries(PALETTE_LABELS).map(([palette, label]) => (
            <ChoiceCard
              key={palette}
              label={label}
              isSelected={palette === settings.palette}
              onPress={() => updateSettings({ palette })}
              style={styles.palette}
            >
              <RasterView raster={RAMP} palette={palette} style={styles.ramp} />
              <AppText variant="chip" isFixedLayout>
                {label}
              </AppText>
            </ChoiceCard>
          ))}
        </View>
      </ContentRow>
      <SwitchRow
        icon="download-outline"
        label="Auto-save"
        description="Log each captured picture when its recording ends"
        value={settings.autoSaveEnabled}
        onChange={(autoSaveEnabled) => updateSettings({ autoSaveEnabled })}
      />
    </SettingsGroup>
  );
}
