import { clamp } from "../../../utils/clamp";
import { BIN_WIDTH_HZ, ROW_DURATION_S } from "../spectrumAnalyzer";
import { convertDbToPower } from "../statistics";
import { measureBackground, measureQuietPower } from "./background";
import { averageFrames } from "./bandHistory";

/** A band is averaged over enough frames to hold this many bins, which steadies its noise. */
const AVERAGED_BIN_COUNT = 28;

const MIN_RATIO_TO_BACKGROUND = convertDbToPower(3);

/** Besides the strongest tone, a VOX hold tone and a carrier occupy fewer bands than this. */
const MIN_ACTIVE_BAND_COUNT = 5;

/** A keyed tone of power P spreads under P * KEYING_SKIRT_HZ / distanceHz^2 into each hertz. */
const KEYING_SKIRT_HZ = 3;

/** A level that falls faster than this per frame is a room's echo. */
const ECHO_DECAY = convertDbToPower(-2);

/** Covers half a frame and the reflections that arrive before the decay begins. */
const ECHO_DELAY_S = 0.35;

const PRESENT_FRAME_COUNT = 3;

/** Counts and sums the bands above both the background and the skirts of the strongest band. */
function measureActiveBands(bandPowers, backgroundPowers, backgroundGain, bandWidthHz) {
  const bandCount = bandPowers.length;
  let peakBand = 0;
  for (let band = 1; band < bandCount; band++) {
    if (bandPowers[band] > bandPowers[peakBand]) peakBand = band;
  }
  const skirtPower = (bandPowers[peakBand] * KEYING_SKIRT_HZ) / bandWidthHz;
  let count = 0;
  let power = 0;
  for (let band = 0; band < bandCount; band++) {
    const gap = Math.abs(band - peakBand) - 1;
    const excessPower = bandPowers[band] - backgroundGain * backgroundPowers[band];
    if (gap > 0 && excessPower > skirtPower / (gap * gap)) {
      count++;
      power += bandPowers[band];
    }
  }
  return { count, power };
}

/**
 * Tells a picture from noise, echo, carriers and Morse code. Create it when `tone` has been held,
 * and call the returned function once after each later frame of bandHistory. The result has:
 * - isPresent: the range holds a wideband signal.
 * - isSustained: that signal has outlasted a click.
 * - latencyS: the longest time by which either flag outlasts the signal.
 */
export function createWidebandDetector(bandHistory, tone) {
  const { frames, binsPerBand } = bandHistory;
  const background = measureBackground(bandHistory, tone);
  const averagedFrameCount = Math.ceil(AVERAGED_BIN_COUNT / binsPerBand);
  const latencyS = averagedFrameCount * ROW_DURATION_S + ECHO_DELAY_S;
  let echoPower = 0;
  let activeFrameCount = 0;

  return function detectWideband() {
    const bandPowers = averageFrames(frames.slice(-averagedFrameCount));
    const gain = measureQuietPower(bandPowers) / background.quietPower;
    const { count, power } = measureActiveBands(
      bandPowers,
      background.bandPowers,
      MIN_RATIO_TO_BACKGROUND * clamp(gain, 1, background.maxGain),
      binsPerBand * BIN_WIDTH_HZ,
    );
    const isActive = count >= MIN_ACTIVE_BAND_COUNT && power >= echoPower;
    echoPower = ECHO_DECAY * Math.max(echoPower, power);
    activeFrameCount = isActive ? activeFrameCount + 1 : 0;
    return {
      isPresent: activeFrameCount >= PRESENT_FRAME_COUNT,
      isSustained: activeFrameCount >= PRESENT_FRAME_COUNT + averagedFrameCount,
      latencyS,
    };
  };
}
