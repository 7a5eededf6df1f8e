// A bitmap is { rgba, width, height }. It is plain bytes, so no Skia object outlives a call and a
// cancelled job has nothing to dispose. Bitmaps are premultiplied until unpremultiplyBitmap,
// because filtering unpremultiplied pixels spreads the colour of the transparent ones.
import {
  AlphaType,
  BlendMode,
  ColorType,
  FilterMode,
  MipmapMode,
  Skia,
  TileMode,
} from "@shopify/react-native-skia";

/** Returns run(track), then disposes every Skia object that was passed through track. */
export function runWithDisposal(run) {
  const skiaObjects = [];
  try {
    return run((skiaObject) => {
      skiaObjects.unshift(skiaObject);
      return skiaObject;
    });
  } finally {
    skiaObjects.forEach((skiaObject) => skiaObject?.dispose());
  }
}

function createImageInfo({ width, height }, alphaType) {
  return { width, height, alphaType, colorType: ColorType.RGBA_8888 };
}

/** Copies the pixels of a Skia image or canvas to a bitmap. */
export function readBitmap(readable, { width, height }, alphaType = AlphaType.Premul) {
  const rgba = readable.readPixels(0, 0, createImageInfo({ width, height }, alphaType));
  if (!rgba) throw new Error(`readPixels failed for ${width}x${height} pixels`);
  return { rgba, width, height };
}

function createSkiaImage(bitmap, track) {
  const data = track(Skia.Data.fromBytes(bitmap.rgba));
  const imageInfo = createImageInfo(bitmap, AlphaType.Premul);
  return track(Skia.Image.MakeImage(imageInfo, data, bitmap.width * 4));
}

export function createBilinearShader(skiaImage) {
  return skiaImage.makeShaderOptions(
    TileMode.Clamp,
    TileMode.Clamp,
    FilterMode.Linear,
    MipmapMode.None,
  );
}

/** Returns the bitmap that draw(canvas, paint, track) paints on the CPU. The paint is white. */
export function renderBitmap(size, draw) {
  return runWithDisposal((track) => {
    const canvas = track(Skia.Surface.Make(size.width, size.height)).getCanvas();
    const paint = track(Skia.Paint());
    paint.setColor(Skia.Color("white"));
    canvas.clear(Skia.Color("black"));
    draw(canvas, paint, track);
    return readBitmap(canvas, size);
  });
}

/** Samples the bitmap bilinearly, its edges extended, under the matrix that transform(canvas) sets. */
export function resampleBitmap(bitmap, size, transform) {
  return renderBitmap(size, (canvas, paint, track) => {
    paint.setShader(track(createBilinearShader(createSkiaImage(bitmap, track))));
    paint.setBlendMode(BlendMode.Src);
    transform(canvas);
    canvas.drawPaint(paint);
  });
}

/** At exactly half size, a bilinear sample is the mean of 2x2 pixels. */
export function halveBitmap(bitmap) {
  const size = { width: Math.ceil(bitmap.width / 2), height: Math.ceil(bitmap.height / 2) };
  return resampleBitmap(bitmap, size, (canvas) => canvas.scale(0.5, 0.5));
}

export function unpremultiplyBitmap(bitmap) {
  return runWithDisposal((track) =>
    readBitmap(createSkiaImage(bitmap, track), bitmap, AlphaType.Unpremul),
  );
}
