import { Path, Rect } from "react-native-svg";
import { COLORS } from "../../theme/tokens";
import { Caption, Phone, Radio } from "./drawingParts";

export function SpeakerDrawing() {
  return (
    <>
      <Phone x={24} />
      <Path d="M74 42q6 8 0 16M84 36q10 14 0 28M94 30q14 20 0 40" />
      <Rect x={116} y={28} width={28} height={42} rx={10} fill={COLORS.background} />
      <Path d="M123 39h14M123 45h14M123 51h14M130 70c0 26 40 16 44 2s10-10 22-10" />
      <Radio x={196} />
      <Caption x={88}>2–5 cm</Caption>
    </>
  );
}

export function CableDrawing() {
  return (
    <>
      <Phone x={24} />
      <Path d="M64 50h40M156 44h40M156 56h40M174 40l5 4-5 4M178 52l-5 4 5 4" />
      <Rect x={104} y={34} width={52} height={32} rx={5} fill={COLORS.background} />
      <Path d="M120 41q8 3 0 6q8 3 0 6q8 3 0 6M140 41q-8 3 0 6q-8 3 0 6q-8 3 0 6M130 40v20" />
      <Caption x={130} y={82}>
        INTERFACE
      </Caption>
      <Radio x={196} />
    </>
  );
}
