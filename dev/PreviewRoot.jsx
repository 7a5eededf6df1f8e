import { useState } from "react";
import { ScrollView, useWindowDimensions, View } from "react-native";
import App from "../app/App";
import Button from "../app/components/common/Button";
import Checkbox from "../app/components/common/Checkbox";
import SectionLabel from "../app/components/common/SectionLabel";
import styles, { MIN_WIDTH_FOR_PANEL } from "./PreviewRoot.styles";

const INTERRUPTIONS = {
  system: "Incoming call",
  route: "Plug or pull the cable",
  background: "Leave the app",
};

function FaultCheckbox({ device, faultName }) {
  const [isActive, setIsActive] = useState(false);

  function handleChange(value) {
    device.setFault(faultName, value);
    setIsActive(value);
  }

  return <Checkbox label={faultName} value={isActive} onChange={handleChange} />;
}

function StandInPanel({ device }) {
  return (
    <ScrollView style={styles.panel} contentContainerStyle={styles.panelContent}>
      <SectionLabel>Stand-in faults</SectionLabel>
      {device.faultNames.map((faultName) => (
        <FaultCheckbox key={faultName} device={device} faultName={faultName} />
      ))}
      <SectionLabel>Interruptions</SectionLabel>
      {Object.entries(INTERRUPTIONS).map(([cause, label]) => (
        <Button
          key={cause}
          variant="outlined"
          label={label}
          onPress={() => device.interruptAudio(cause)}
        />
      ))}
    </ScrollView>
  );
}

/** The app at phone width, with the stand-ins' controls beside it in a wide window. */
export default function PreviewRoot({ device }) {
  const { width } = useWindowDimensions();
  return (
    <View style={styles.page}>
      <View style={styles.phone}>
        <App services={device.services} />
      </View>
      {width >= MIN_WIDTH_FOR_PANEL && <StandInPanel device={device} />}
    </View>
  );
}
