import { View } from "react-native";
import { useSettings } from "../../context/AppSettingsProvider";
import { getResolutionPreset } from "../../dsp/presets";
import { selectSignalSettings } from "../../hooks/transmit/signalSettings";
import { useTxStatus } from "../../hooks/transmit/useTxStatus";
import { useAudioRoute } from "../../hooks/useAudioRoute";
import { formatSize } from "../../utils/format";
import AppText from "../common/AppText";
import Crt from "../crt/Crt";
import FrequencyAxis from "../crt/FrequencyAxis";
import StatusLine from "../crt/StatusLine";
import TransmitPreview from "./TransmitPreview";
import useStyles from "./TransmitViewfinder.styles";

function SignalBadges({ signalSettings }) {
  const styles = useStyles();
  const labels = [
    signalSettings.sideband === "LSB" && "LSB",
    signalSettings.flip && "Flipped",
    signalSettings.morseCallsign && "Morse ID",
    signalSettings.voxHold && "VOX hold",
  ].filter(Boolean);
  if (labels.length === 0) return null;
  return (
    <View style={styles.badges}>
      {labels.map((label) => (
        <AppText key={label} variant="label" tone="accent" style={styles.badge}>
          {label}
        </AppText>
      ))}
    </View>
  );
}

function TransmitStatus({ resolution }) {
  const status = useTxStatus();
  const { outputName } = useAudioRoute();
  const { width, height } = getResolutionPreset(resolution);
  return <StatusLine status={status} details={[outputName, formatSize(width, height)]} />;
}

export default function TransmitViewfinder() {
  const signalSettings = useSettings(selectSignalSettings);
  return (
    <Crt>
      <FrequencyAxis range={signalSettings} isReversed={signalSettings.sideband === "LSB"} />
      <TransmitPreview scrollsUpward={signalSettings.flip} />
      <SignalBadges signalSettings={signalSettings} />
      <TransmitStatus resolution={signalSettings.resolution} />
    </Crt>
  );
}
