import { G, Path, Rect } from "react-native-svg";
import { DEFAULT_RANGE } from "../../dsp/frequencyRange";
import { RESOLUTION_PRESETS } from "../../dsp/presets";
import { computePictureDurationS } from "../../dsp/timing";
import { useTheme } from "../../theme/themes";
import { COLORS } from "../../theme/tokens";
import { formatDuration } from "../../utils/format";
import { Caption } from "./drawingParts";

const AUDIO_BURST = "l4-12 4 22 4-17 4 13 4-20 4 26 4-19 4 15 4-8";

export function VoxDrawing() {
  return (
    <>
      <Caption x={16} y={37} anchor="start">
        AUDIO
      </Caption>
      <Path d={`M56 34h14${AUDIO_BURST}${AUDIO_BURST}h40${AUDIO_BURST}${AUDIO_BURST}h50`} />
      <Caption x={16} y={77} anchor="start">
        PTT
      </Caption>
      <Path d="M56 84h14V64h222v20h12" />
      <Path d="M142 18v72M182 18v72" stroke={COLORS.borderStrong} strokeDasharray="2 4" />
      <Caption x={162}>BLACK ROWS</Caption>
    </>
  );
}

export function ProcessingDrawing() {
  return (
    <>
      <Rect x={52} y={36} width={56} height={30} rx={10} stroke={COLORS.textSecondary} />
      <Rect x={57} y={41} width={20} height={20} rx={7} stroke="none" fill={COLORS.textSecondary} />
      <Caption x={80}>PROCESSOR OFF</Caption>
      {[182, 206, 230, 254, 278].map((x) => (
        <G key={x}>
          <Path d={`M${x} 22v58`} stroke={COLORS.borderStrong} />
          <Rect x={x - 7} y={47} width={14} height={8} rx={2} fill={COLORS.background} />
        </G>
      ))}
      <Caption x={230}>EQUALISER FLAT</Caption>
    </>
  );
}

export function LevelDrawing() {
  const theme = useTheme();
  const segmentColors = [
    theme.accent,
    ...Array(6).fill(theme.border),
    ...Array(7).fill(theme.dangerBorder),
  ];
  return (
    <>
      <Caption x={20} y={58} anchor="start">
        ALC
      </Caption>
      {segmentColors.map((color, index) => (
        <Rect
          key={index}
          x={50 + index * 18}
          y={42}
          width={14}
          height={26}
          rx={2}
          stroke="none"
          fill={color}
        />
      ))}
      <Path d="M57 20v14M52 29l5 5 5-5" />
      <Caption x={50} y={86} anchor="start" color={theme.accent}>
        JUST MOVING
      </Caption>
      <Caption x={298} y={86} anchor="end" color={theme.danger}>
        SPLATTER
      </Caption>
    </>
  );
}

export function PresetDrawing() {
  const theme = useTheme();
  return RESOLUTION_PRESETS.map((preset, index) => {
    const durationS = computePictureDurationS(preset, DEFAULT_RANGE);
    const barWidth = durationS * 2.1;
    return (
      <G key={preset.id} transform={`translate(0 ${16 + index * 22})`}>
        <Caption x={16} y={9} anchor="start" color={theme.text}>
          {preset.id}
        </Caption>
        <Rect x={74} width={barWidth} height={12} rx={3} fill={theme.accentTint} />
        <Caption x={82 + barWidth} y={9} anchor="start">
          {formatDuration(durationS)}
        </Caption>
      </G>
    );
  });
}
