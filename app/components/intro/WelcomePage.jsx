import { Image } from "expo-image";
import { useEffect } from "react";
import { StyleSheet, View } from "react-native";
import { Easing, useSharedValue, withTiming } from "react-native-reanimated";
import { DEFAULT_RANGE } from "../../dsp/frequencyRange";
import Crt from "../crt/Crt";
import FrequencyAxis from "../crt/FrequencyAxis";
import Graticule from "../crt/Graticule";
import SlidingWaterfall from "../crt/SlidingWaterfall";
import IntroPage from "./IntroPage";
import styles from "./WelcomePage.styles";

const SLIDE_DURATION_MS = 2500;

export default function WelcomePage({ onContinue }) {
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: SLIDE_DURATION_MS, easing: Easing.out(Easing.quad) }));
  }, [progress]);

  return (
    <IntroPage
      title="Paint pictures on any waterfall"
      text="Glowfall turns a picture into sound. Play it through your SSB radio and it appears on any SDR, with no decoder. It all works offline."
      onContinue={onContinue}
    >
      <View style={styles.viewfinder}>
        <Crt>
          <FrequencyAxis range={DEFAULT_RANGE} />
          <View style={styles.waterfall}>
            <Graticule />
            <SlidingWaterfall progress={progress}>
              <Image
                accessible
                accessibilityLabel="A cat and the letters CQ on a waterfall"
                source={require("../../../assets/images/intro/waterfall.png")}
                contentFit="fill"
                style={StyleSheet.absoluteFill}
              />
            </SlidingWaterfall>
          </View>
        </Crt>
      </View>
    </IntroPage>
  );
}
