import { Buffer } from "node:buffer";
import { Skia } from "@shopify/react-native-skia";
import { screen } from "@testing-library/react-native";
import { PNG } from "pngjs";
import { VIEW_SIZE } from "./actions";

export function decodePng(pngBytes) {
  return PNG.sync.read(Buffer.from(pngBytes));
}

/** Returns { width, height, data } of what the labelled RasterView draws. */
export function readDrawnImage(label) {
  const [pictureView] = screen.getByLabelText(label).findAll((node) => node.props.picture);
  const surface = Skia.Surface.Make(VIEW_SIZE.width, VIEW_SIZE.height);
  surface.getCanvas().clear(Skia.Color("black"));
  surface.getCanvas().drawPicture(pictureView.props.picture);
  return decodePng(surface.makeImageSnapshot().encodeToBytes());
}

/** Mean of one channel (0 is red) within 3 pixels of (x, y), which are fractions of the size. */
export function measureChannel({ width, height, data }, x, y, channel = 0) {
  const offsets = [-3, -2, -1, 0, 1, 2, 3];
  const values = offsets.flatMap((rowOffset) =>
    offsets.map((columnOffset) => {
      const index =
        (Math.round(y * height) + rowOffset) * width + Math.round(x * width) + columnOffset;
      return data[4 * index + channel];
    }),
  );
  return values.reduce((sum, value) => sum + value) / values.length;
}

/** One character for each of cellCount cells along the line at y: "#" if bright, else ".". */
export function formatLine(image, y, cellCount, threshold = 110) {
  const formatCell = (_, index) =>
    measureChannel(image, (index + 0.5) / cellCount, y) > threshold ? "#" : ".";
  return Array.from({ length: cellCount }, formatCell).join("");
}

/** "#. .." for a picture that is bright in its top left quarter only. */
export function formatQuadrants(image) {
  return `${formatLine(image, 0.3, 2)} ${formatLine(image, 0.7, 2)}`;
}
