import { useState } from "react";
import { useUpdateSettings } from "../../context/AppSettingsProvider";
import { useTransmitter, useTxJob } from "../../context/TransmitProvider";
import { formatDuration } from "../../utils/format";
import Button from "../common/Button";
import Checkbox from "../common/Checkbox";
import Dialog from "../common/Dialog";

function describeConfirmation({ step, totalMs }) {
  if (step === "licence") {
    return {
      icon: "ribbon-outline",
      title: "Licensed frequencies only",
      message:
        "Transmit only where your licence allows. Check that the frequency is clear, and identify as your rules require.",
    };
  }
  return {
    icon: "time-outline",
    title: `Send for ${formatDuration(totalMs / 1000)}?`,
    message:
      "That is a long time on the air. Check your radio's time-out timer, and turn the power down so it stays cool.",
  };
}

// Both steps share one modal: iOS cannot present a second one while the first is being dismissed.
function OpenDialog({ confirmation }) {
  const transmitter = useTransmitter();
  const updateSettings = useUpdateSettings();
  const [shouldHideReminder, setShouldHideReminder] = useState(false);
  const isLicenceStep = confirmation.step === "licence";

  function confirmRequest() {
    if (shouldHideReminder) updateSettings({ licenceAckHidden: true });
    transmitter.confirmRequest();
  }

  return (
    <Dialog {...describeConfirmation(confirmation)} onCancel={transmitter.cancelRequest}>
      {isLicenceStep && (
        <Checkbox
          label="Don't show again"
          value={shouldHideReminder}
          onChange={setShouldHideReminder}
        />
      )}
      <Button label={isLicenceStep ? "Send" : "Send anyway"} onPress={confirmRequest} />
    </Dialog>
  );
}

export default function SendConfirmationDialog() {
  const confirmation = useTxJob((job) => job.confirmation);
  return confirmation && <OpenDialog confirmation={confirmation} />;
}
