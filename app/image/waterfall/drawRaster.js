import { AlphaType, ClipOp, ColorType, Skia } from "@shopify/react-native-skia";
import { COLOR_COUNT } from "../colorMaps";
import { createBilinearShader, runWithDisposal } from "../skiaBitmap";

const STRIP_HEIGHT = 24;

const COLOR_MAP_EFFECT = Skia.RuntimeEffect.Make(`
  uniform shader intensities;
  uniform shader colors;
  uniform float blackLevel;
  uniform float whiteLevel;

  half4 main(float2 position) {
    float intensity = intensities.eval(position).r;
    float fraction = clamp((intensity - blackLevel) / (whiteLevel - blackLevel), 0.0, 1.0);
    return colors.eval(float2(fraction * ${COLOR_COUNT - 1}.0 + 0.5, 0.5));
  }
`);

function createImageShader(bytes, width, height, colorType, track) {
  const data = track(Skia.Data.fromBytes(bytes));
  const imageInfo = { width, height, colorType, alphaType: AlphaType.Opaque };
  const image = track(Skia.Image.MakeImage(imageInfo, data, bytes.length / height));
  return track(createBilinearShader(image));
}

/**
 * Stretches the raster over (0, 0, width, height) through colorTable. blackLevel and whiteLevel
 * are the intensities, as fractions of 255, that map to the first and last colour.
 */
export function drawRaster(canvas, raster, { width, height }, appearance) {
  const { colorTable, blackLevel = 0, whiteLevel = 1, isMirrored, isFlipped } = appearance;
  const intensities = raster.readIntensities();
  runWithDisposal((track) => {
    const childShaders = [
      createImageShader(intensities, raster.width, raster.height, ColorType.Gray_8, track),
      createImageShader(colorTable, COLOR_COUNT, 1, ColorType.RGBA_8888, track),
    ];
    const shader = COLOR_MAP_EFFECT.makeShaderWithChildren([blackLevel, whiteLevel], childShaders);
    const paint = track(Skia.Paint());
    paint.setShader(track(shader));

    canvas.save();
    canvas.translate(isMirrored ? width : 0, isFlipped ? height : 0);
    canvas.scale(
      (isMirrored ? -width : width) / raster.width,
      (isFlipped ? -height : height) / raster.height,
    );
    canvas.drawRect(Skia.XYWHRect(0, 0, raster.width, raster.height), paint);
    canvas.restore();
  });
}

/** Job that returns the PNG bytes of drawRaster's output. It draws on the CPU, a strip per step. */
export function* encodeRasterPng(raster, size, appearance) {
  const surface = Skia.Surface.Make(size.width, size.height);
  const canvas = surface.getCanvas();
  for (let top = 0; top < size.height; top += STRIP_HEIGHT) {
    canvas.save();
    canvas.clipRect(Skia.XYWHRect(0, top, size.width, STRIP_HEIGHT), ClipOp.Intersect, false);
    drawRaster(canvas, raster, size, appearance);
    canvas.restore();
    yield top / size.height;
  }
  const snapshot = surface.makeImageSnapshot();
  const pngBytes = snapshot.encodeToBytes();
  snapshot.dispose();
  surface.dispose();
  return pngBytes;
}
