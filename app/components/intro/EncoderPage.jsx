import { Image } from "expo-image";
import { View } from "react-native";
import AppText from "../common/AppText";
import ChoiceCard from "../common/ChoiceCard";
import styles from "./EncoderPage.styles";
import IntroPage from "./IntroPage";

const CHOICES = [
  {
    enhanceEnabled: true,
    label: "Enhanced",
    description:
      "Recommended. Clearer and stronger, but slower to prepare. Also turns on AUTO contrast for Receive.",
    sample: require("../../../assets/images/intro/enhanced.png"),
  },
  {
    enhanceEnabled: false,
    label: "Classic",
    description: "The familiar grainy look. Ready soonest.",
    sample: require("../../../assets/images/intro/classic.png"),
  },
];

/** enhanceEnabled is null until the user chooses. */
export default function EncoderPage({ enhanceEnabled, onChange, onContinue }) {
  return (
    <IntroPage
      title="How should your pictures look?"
      text="Both show on any waterfall, in the same time on air. Switch whenever you like."
      canContinue={enhanceEnabled !== null}
      onContinue={onContinue}
    >
      {CHOICES.map((choice) => {
        const isSelected = choice.enhanceEnabled === enhanceEnabled;
        return (
          <ChoiceCard
            key={choice.label}
            label={choice.label}
            accessibilityHint={choice.description}
            isSelected={isSelected}
            onPress={() => onChange(choice.enhanceEnabled)}
            style={styles.card}
          >
            <Image source={choice.sample} style={styles.sample} />
            <View style={styles.text}>
              <AppText variant="strong" tone={isSelected ? "accent" : "primary"}>
                {choice.label}
              </AppText>
              <AppText variant="caption" tone="secondary" isFixedLayout>
                {choice.description}
              </AppText>
            </View>
          </ChoiceCard>
        );
      })}
    </IntroPage>
  );
}
