import { useMemo } from "react";
import { useSettings } from "../../context/AppSettingsProvider";
import { useTextTypeface } from "../../context/TypefaceProvider";
import { countCharacters, findTextError } from "../../hooks/transmit/textValidation";
import { useFrame } from "../../hooks/transmit/useFrame";
import { MAX_TEXT_LENGTH } from "../../image/text";
import { createTextTemplates } from "../../image/textTemplates";
import AppText from "../common/AppText";
import Button from "../common/Button";
import EmptyState from "../common/EmptyState";
import Sheet from "../common/Sheet";
import TextField from "../common/TextField";
import { ToolButton, ToolRow } from "../common/ToolButton";
import PictureFrame from "../crt/PictureFrame";
import SourcePicture from "./SourcePicture";

/** Low enough for the preview and the field to fit above the keyboard. */
const PREVIEW_HEIGHT = 128;
const TEMPLATE_ICONS = {
  cq: "megaphone-outline",
  report: "cellular-outline",
  73: "hand-left-outline",
};

export default function TextSheet({ text, onChangeText, onSelect, onClose }) {
  const typeface = useTextTypeface();
  const frame = useFrame();
  const callsign = useSettings((settings) => settings.callsign);
  const source = useMemo(() => ({ kind: "text", text }), [text]);
  const error = findTextError(text, typeface);
  const isBlank = text.trim() === "";
  const characterCount = countCharacters(text);

  return (
    <Sheet
      title="Text"
      onClose={onClose}
      footer={
        <Button
          label="Use this text"
          disabled={isBlank || error !== undefined}
          onPress={() => onSelect(source)}
        />
      }
    >
      <PictureFrame size={frame} maxHeight={PREVIEW_HEIGHT}>
        {isBlank || characterCount > MAX_TEXT_LENGTH ? (
          <EmptyState icon="text-outline" tone="secondary" />
        ) : (
          <SourcePicture label="Text preview" source={source} frame={frame} />
        )}
      </PictureFrame>
      <TextField
        label="Message"
        accessory={
          <AppText variant="tick" tone="secondary">
            {characterCount}/{MAX_TEXT_LENGTH}
          </AppText>
        }
        value={text}
        onChangeText={onChangeText}
        placeholder="Up to four lines"
        hint={
          callsign ? undefined : "Save your callsign in Settings and the templates will use it."
        }
        error={error}
        autoCapitalize="characters"
        autoCorrect={false}
        isMonospace
        multiline
      />
      <ToolRow>
        {createTextTemplates(callsign).map((template) => (
          <ToolButton
            key={template.id}
            icon={TEMPLATE_ICONS[template.id]}
            label={template.label}
            onPress={() => onChangeText(template.text)}
          />
        ))}
      </ToolRow>
    </Sheet>
  );
}
