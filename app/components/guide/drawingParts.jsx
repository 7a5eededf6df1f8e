import { Circle, G, Path, Rect, Text } from "react-native-svg";
import { useTheme } from "../../theme/themes";
import { COLORS, FONTS } from "../../theme/tokens";

// Drawings use a 320 x 110 view box and inherit the accent stroke from GuideCard.

export function Caption({ x, y = 102, color = COLORS.textSecondary, anchor = "middle", children }) {
  return (
    <Text
      x={x}
      y={y}
      fill={color}
      stroke="none"
      fontFamily={FONTS.mono}
      fontSize={9}
      textAnchor={anchor}
    >
      {children}
    </Text>
  );
}

export function Phone({ x }) {
  const theme = useTheme();
  return (
    <G transform={`translate(${x} 14)`}>
      <Rect width={40} height={72} rx={8} fill={theme.background} />
      <Rect x={6} y={8} width={28} height={34} rx={3} fill={theme.accentTint} stroke="none" />
      <Path d="M12 14v12M17.3 14v22M22.7 14v16M28 14v8" />
      <Rect x={14} y={52} width={12} height={12} rx={4} />
    </G>
  );
}

export function Radio({ x }) {
  const theme = useTheme();
  return (
    <G transform={`translate(${x} 26)`}>
      <Rect width={104} height={50} rx={6} fill={theme.background} />
      <Rect x={9} y={9} width={52} height={19} rx={2} fill={theme.accentTint} stroke="none" />
      <Caption x={35} y={22} color={theme.accent}>
        SSB
      </Caption>
      <Path d="M12 39h8M26 39h8M40 39h8M14 50v4h10v-4M80 50v4h10v-4" />
      <Circle cx={82} cy={25} r={13} />
      <Circle cx={77} cy={20} r={2} />
    </G>
  );
}
