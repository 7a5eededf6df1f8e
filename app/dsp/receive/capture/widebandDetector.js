import { clamp } from "../../../utils/clamp";
import { BIN_WIDTH_HZ, ROW_DURATION_S } from "../spectrumAnalyzer";
import { convertDbToPower, findPeakIndex } from "../../statistics";
import { measureBackground, measureQuietPower } from "./background";
import { averageFrames } from "./bandHistory";

/** A band is averaged over enough frames to hold this many bins, which steadies its noise. */
const AVERAGED_BIN_COUNT = 28;

const MIN_RATIO_TO_BACKGROUND = convertDbToPower(2);

/** Adjacent bands that make a signal wideband at any level. Other stations are narrower. */
const MIN_ADJACENT_BAND_COUNT = 8;

/**
 * Scattered bands, as in text, make a signal wideband if it is as strong as a picture is beside
 * its header tone. A VOX hold tone and a carrier together occupy fewer bands.
 */
const MIN_SCATTERED_BAND_COUNT = 5;
const MIN_SCATTERED_RATIO_TO_TONE = convertDbToPower(-22);

/** A keyed tone of power P spreads under P * KEYING_SKIRT_HZ / distanceHz^2 into each hertz. */
const KEYING_SKIRT_HZ = 8;

/** A level that falls faster than this per frame is a room's echo. */
const ECHO_DECAY = convertDbToPower(-2);

/** Covers half a frame and the reflections that arrive before the decay begins. */
const ECHO_DELAY_S = 0.35;

/** The first frame of a keyed tone holds only its edge, which is wideband. */
const PRESENT_FRAME_COUNT = 2;

/** Frames that a click can reach, before averaging. */
const CLICK_FRAME_COUNT = 3;

/** Measures the bands that exceed both the background and the skirts of the strongest band. */
function measureActiveBands(bandPowers, backgroundPowers, backgroundGain, bandWidthHz) {
  const bandCount = bandPowers.length;
  const peakBand = findPeakIndex(bandPowers);
  const skirtPower = (bandPowers[peakBand] * KEYING_SKIRT_HZ) / bandWidthHz;
  let count = 0;
  let power = 0;
  let runLength = 0;
  let adjacentCount = 0;
  for (let band = 0; band < bandCount; band++) {
    const gap = Math.abs(band - peakBand) - 1;
    if (gap <= 0) continue;
    const excessPower = bandPowers[band] - backgroundGain * backgroundPowers[band];
    if (excessPower > skirtPower / (gap * gap)) {
      count++;
      power += excessPower;
      adjacentCount = Math.max(adjacentCount, ++runLength);
    } else {
      runLength = 0;
    }
  }
  return { count, adjacentCount, power };
}

/**
 * Tells a picture from noise, echo, carriers and Morse code. Create it when `tone` has been held,
 * and call the returned function after each frame of bandHistory that follows the tone. It returns:
 * - isPresent: the range holds a wideband signal.
 * - isSustained: that signal has outlasted a click.
 * - latencyS: the longest time by which either flag outlasts the signal.
 */
export function createWidebandDetector(bandHistory, tone) {
  const { frames, binsPerBand } = bandHistory;
  const background = measureBackground(bandHistory, tone);
  const averagedFrameCount = Math.ceil(AVERAGED_BIN_COUNT / binsPerBand);
  const latencyS = averagedFrameCount * ROW_DURATION_S + ECHO_DELAY_S;
  let frameCount = 0;
  let echoPower = 0;
  let activeFrameCount = 0;

  return function detectWideband() {
    frameCount = Math.min(frameCount + 1, averagedFrameCount);
    const bandPowers = averageFrames(frames.slice(-frameCount), averagedFrameCount);
    const gain = measureQuietPower(bandPowers) / background.quietPower;
    const { count, adjacentCount, power } = measureActiveBands(
      bandPowers,
      background.bandPowers,
      MIN_RATIO_TO_BACKGROUND * clamp(gain, 1, background.maxGain),
      binsPerBand * BIN_WIDTH_HZ,
    );
    const isWideband =
      adjacentCount >= MIN_ADJACENT_BAND_COUNT ||
      (count >= MIN_SCATTERED_BAND_COUNT && power >= MIN_SCATTERED_RATIO_TO_TONE * tone.power);
    activeFrameCount = isWideband && power >= echoPower ? activeFrameCount + 1 : 0;
    echoPower = ECHO_DECAY * Math.max(echoPower, power);
    return {
      isPresent: activeFrameCount >= PRESENT_FRAME_COUNT,
      isSustained: activeFrameCount >= CLICK_FRAME_COUNT + averagedFrameCount,
      latencyS,
    };
  };
}
