import { useRef, useState } from "react";
import { View } from "react-native";
import { useLog } from "../../context/LogProvider";
import { useIsSending } from "../../context/TransmitProvider";
import { useEntryName } from "../../hooks/log/useEntryName";
import { usePendingAction } from "../../hooks/usePendingAction";
import { useShare } from "../../hooks/useShare";
import { clamp } from "../../utils/clamp";
import Button from "../common/Button";
import EmptyState from "../common/EmptyState";
import Icon from "../common/Icon";
import TextField from "../common/TextField";
import { ScrollContent } from "../navigation/Screen";
import DeleteEntryButton from "./DeleteEntryButton";
import useStyles from "./EntryDetails.styles";
import EntryMetrics from "./EntryMetrics";
import ZoomableImage from "./ZoomableImage";

/** While the name is edited the viewer is this flat, which keeps the field above any keyboard. */
const EDITING_ASPECT_RATIO = 3;

export default function EntryDetails({ entry }) {
  const styles = useStyles();
  const log = useLog();
  // Keyboard clicks and the share sheet would sound on the air.
  const isSending = useIsSending();
  const { name, editName, saveName } = useEntryName(entry);
  const { shareEntry } = useShare();
  const [sharePicture, isSharing] = usePendingAction(() => shareEntry({ ...entry, name }));
  const [isMissing, setIsMissing] = useState(false);
  const [isEditing, setIsEditing] = useState(false);
  const scrollViewRef = useRef(null);
  const aspectRatio = isEditing
    ? EDITING_ASPECT_RATIO
    : clamp(entry.widthPx / entry.heightPx, 1, 2.5);

  function handleFocusChange(isFocused) {
    setIsEditing(isFocused);
    if (isFocused) scrollViewRef.current.scrollTo({ y: 0, animated: false });
    else saveName();
  }

  return (
    <ScrollContent ref={scrollViewRef}>
      <View style={[styles.viewer, { aspectRatio }]}>
        {isMissing ? (
          <EmptyState
            icon="help-circle-outline"
            tone="warning"
            title="Picture missing"
            message="Its file is no longer on this phone."
          />
        ) : (
          <ZoomableImage
            label="Saved picture"
            uri={log.getImageUri(entry)}
            onError={() => setIsMissing(true)}
          />
        )}
      </View>
      <TextField
        label="Name"
        accessory={<Icon name="pencil" size={14} tone="secondary" />}
        value={name}
        placeholder="Untitled"
        editable={!isSending}
        returnKeyType="done"
        onChangeText={editName}
        onFocusChange={handleFocusChange}
      />
      <EntryMetrics entry={entry} />
      <Button
        icon="share-outline"
        label="Share"
        disabled={isMissing || isSharing || isSending}
        onPress={sharePicture}
      />
      <DeleteEntryButton entry={entry} />
    </ScrollContent>
  );
}
