import { useCallsignField } from "../../hooks/useCallsignField";
import Button from "../common/Button";
import Sheet from "../common/Sheet";
import TextField from "../common/TextField";

export default function CallsignSheet({ callsign, onSave, onClose }) {
  const { fieldProps, submitCallsign } = useCallsignField(callsign, onSave);
  return (
    <Sheet
      title="Your callsign"
      onClose={onClose}
      footer={<Button label="Save" onPress={submitCallsign} />}
    >
      <TextField
        {...fieldProps}
        hint="Used in text templates, captions and the Morse ID."
        autoFocus
      />
    </Sheet>
  );
}
