import { useReception, useRxSession } from "../../context/ReceiveProvider";
import { usePendingAction } from "../../hooks/usePendingAction";
import Button from "../common/Button";
import Dialog from "../common/Dialog";

export default function UnsavedRowsDialog() {
  const { session, saveWaterfall } = useReception();
  const isOpen = useRxSession(({ isAskingToSave }) => isAskingToSave);
  const [saveAndStart, isSaving] = usePendingAction(async () => {
    if (await saveWaterfall()) session.confirmStart();
    else session.cancelStart();
  });

  if (!isOpen) return null;
  return (
    <Dialog
      icon="download-outline"
      title="Save the waterfall first?"
      message="A new range or a recording clears it. Save keeps the part that is in view."
      onCancel={session.cancelStart}
    >
      <Button label="Save and start" disabled={isSaving} onPress={saveAndStart} />
      <Button variant="destructive" label="Clear and start" onPress={session.confirmStart} />
    </Dialog>
  );
}
