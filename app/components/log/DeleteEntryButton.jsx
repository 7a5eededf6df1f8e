import { useNavigation } from "@react-navigation/native";
import { useState } from "react";
import { useLog } from "../../context/LogProvider";
import { showErrorToast } from "../../utils/toasts";
import Button from "../common/Button";
import Dialog from "../common/Dialog";

export default function DeleteEntryButton({ entry }) {
  const navigation = useNavigation();
  const log = useLog();
  const [isConfirming, setIsConfirming] = useState(false);

  function deleteEntry() {
    setIsConfirming(false);
    log.deleteEntry(entry.id).then(
      () => navigation.popTo("Tabs"),
      () => showErrorToast("Couldn't delete the picture", "It is still in your log."),
    );
  }

  return (
    <>
      <Button
        variant="destructive"
        icon="trash-outline"
        label="Delete"
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <Dialog
          icon="trash-outline"
          tone="danger"
          title="Delete this picture?"
          message="It will be removed from this phone. This can't be undone."
          onCancel={() => setIsConfirming(false)}
        >
          <Button variant="destructive" label="Delete picture" onPress={deleteEntry} />
        </Dialog>
      )}
    </>
  );
}
