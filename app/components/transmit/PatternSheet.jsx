import { View } from "react-native";
import { getResolutionPreset } from "../../dsp/presets";
import { PATTERN_IDS } from "../../image/patterns";
import AppText from "../common/AppText";
import ChoiceCard from "../common/ChoiceCard";
import Sheet from "../common/Sheet";
import PictureFrame from "../crt/PictureFrame";
import styles from "./PatternSheet.styles";
import SourcePicture from "./SourcePicture";

const TILE_FRAME = getResolutionPreset("STANDARD");
const SOURCES = PATTERN_IDS.map((patternId) => ({ kind: "pattern", patternId }));
const LABELS = { bars: "Bars", gradient: "Gradient", checker: "Checkerboard", circles: "Circles" };

export default function PatternSheet({ selectedId, onSelect, onClose }) {
  return (
    <Sheet title="Test pattern" onClose={onClose}>
      <View accessibilityRole="radiogroup" style={styles.grid}>
        {SOURCES.map((source) => {
          const label = LABELS[source.patternId];
          const isSelected = source.patternId === selectedId;
          return (
            <ChoiceCard
              key={label}
              label={label}
              isSelected={isSelected}
              onPress={() => onSelect(source)}
              style={styles.tile}
            >
              <PictureFrame size={TILE_FRAME}>
                <SourcePicture source={source} frame={TILE_FRAME} />
              </PictureFrame>
              <AppText variant="control" tone={isSelected ? "accent" : "primary"} isFixedLayout>
                {label}
              </AppText>
            </ChoiceCard>
          );
        })}
      </View>
    </Sheet>
  );
}
