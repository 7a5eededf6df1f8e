import { useState } from "react";
import { useIsSending, useTransmitter, useTxJob } from "../../context/TransmitProvider";
import { useInputSheet } from "../../hooks/transmit/useInputSheet";
import { usePhotoPicker } from "../../hooks/transmit/usePhotoPicker";
import { ToolButton, ToolRow } from "../common/ToolButton";
import PatternSheet from "./PatternSheet";
import TextSheet from "./TextSheet";

export default function SourceButtons() {
  const transmitter = useTransmitter();
  const source = useTxJob((job) => job.source);
  const isSending = useIsSending();
  const { choosePhoto, pendingKind } = usePhotoPicker();
  const { openSheetId, openSheet, closeSheet } = useInputSheet();
  // Held here so that closing the sheet keeps what was typed.
  const [draftText, setDraftText] = useState("");

  const buttons = [
    { kind: "photo", label: "Photos", icon: "images-outline", open: choosePhoto },
    { kind: "camera", label: "Camera", icon: "camera-outline", open: choosePhoto },
    { kind: "pattern", label: "Pattern", icon: "grid-outline", open: openSheet },
    { kind: "text", label: "Text", icon: "text-outline", open: openSheet },
  ];

  function selectSource(nextSource) {
    closeSheet();
    transmitter.setSource(nextSource);
  }

  return (
    <>
      <ToolRow>
        {buttons.map(({ kind, label, icon, open }) => (
          <ToolButton
            key={kind}
            icon={kind === pendingKind ? "hourglass-outline" : icon}
            label={label}
            aria-selected={kind === source?.kind}
            isActive={kind === source?.kind}
            disabled={isSending || pendingKind !== null}
            onPress={() => open(kind)}
          />
        ))}
      </ToolRow>
      {openSheetId === "pattern" && (
        <PatternSheet selectedId={source?.patternId} onSelect={selectSource} onClose={closeSheet} />
      )}
      {openSheetId === "text" && (
        <TextSheet
          text={draftText}
          onChangeText={setDraftText}
          onSelect={selectSource}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
