import { View } from "react-native";
import { useTransmitter, useTxJob } from "../../context/TransmitProvider";
import { selectIsSendingOrQueued } from "../../hooks/transmit/txJobReducer";
import { useTxStatus } from "../../hooks/transmit/useTxStatus";
import AppPressable from "../common/AppPressable";
import AppText from "../common/AppText";
import Icon from "../common/Icon";
import styles from "./SendingBanner.styles";

function ActiveBanner() {
  const transmitter = useTransmitter();
  const status = useTxStatus();
  return (
    <View style={styles.banner}>
      <Icon name="radio-outline" tone="danger" />
      <AppText variant="readout" tone="danger" isFixedLayout style={styles.status}>
        {status.text}
      </AppText>
      <AppPressable
        aria-label="Stop sending"
        onPress={transmitter.stopSending}
        style={styles.stopButton}
      >
        <AppText variant="readout" tone="onAccent" isFixedLayout>
          STOP
        </AppText>
      </AppPressable>
    </View>
  );
}

/** Shows running or queued playback outside Transmit, with STOP one tap away. */
export default function SendingBanner() {
  const isVisible = useTxJob(selectIsSendingOrQueued);
  return isVisible && <ActiveBanner />;
}
