import { useState } from "react";
import { isValidCallsign, normalizeCallsign } from "../utils/callsign";

/** A TextField's props for an optional callsign. onSubmit gets it in canonical form, or "". */
export function useCallsignField(initialCallsign, onSubmit) {
  const [text, setText] = useState(initialCallsign);
  const [error, setError] = useState();

  function handleChangeText(nextText) {
    setText(nextText);
    setError(undefined);
  }

  function submitCallsign() {
    const callsign = normalizeCallsign(text);
    if (callsign === "" || isValidCallsign(callsign)) onSubmit(callsign);
    else setError("Use letters and at least one digit, like N0CALL or N0CALL/P.");
  }

  const fieldProps = {
    label: "Callsign",
    value: text,
    error,
    placeholder: "N0CALL",
    autoCapitalize: "characters",
    autoCorrect: false,
    returnKeyType: "done",
    isMonospace: true,
    onChangeText: handleChangeText,
    onSubmitEditing: submitCallsign,
  };
  return { fieldProps, submitCallsign };
}
