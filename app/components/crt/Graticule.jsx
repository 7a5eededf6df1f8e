import { Line } from "react-native-svg";
import { useTheme } from "../../theme/themes";
import SvgBackdrop from "./SvgBackdrop";

function listDividers(cellCount) {
  return Array.from({ length: cellCount - 1 }, (_, index) => `${((index + 1) * 100) / cellCount}%`);
}

export default function Graticule({ columnCount = 8, rowCount = 6 }) {
  const stroke = useTheme().accentFaint;
  return (
    <SvgBackdrop>
      {listDividers(columnCount).map((x) => (
        <Line key={x} x1={x} x2={x} y1="0" y2="100%" stroke={stroke} />
      ))}
      {listDividers(rowCount).map((y) => (
        <Line key={y} x1="0" x2="100%" y1={y} y2={y} stroke={stroke} />
      ))}
    </SvgBackdrop>
  );
}
