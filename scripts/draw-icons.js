// Draws the app icons, the splash icon and the wordmark into assets/images.
// The mark is three radio wavefronts that pour over a ledge and break into dashes and dots.
const fs = require("node:fs");
const path = require("node:path");
const initializeCanvasKit = require("canvaskit-wasm");
const { PNG } = require("pngjs");

const OUTPUT_DIRECTORY = path.join(__dirname, "../assets/images");
const FONT_PATH =
  require.resolve("@expo-google-fonts/ibm-plex-mono/700Bold/IBMPlexMono_700Bold.ttf");
const PNG_COLOR_TYPES = { rgb: 2, rgba: 6 };

const ACCENT_COLOR = "#33ff77";
const STREAM_COLORS = ["#d6ffb8", ACCENT_COLOR, "#0fe6b4", "#0b84f0"];
const GLOW_COLORS = ["#4dff5e", "#1aff66", "#00d9a8", "#0060ff"];
const GRADIENT_POSITIONS = [0, 0.34, 0.68, 1];
const BACKGROUND_COLORS = ["#06281a", "#02100b", "#000000"];

// Geometry of the mark, in pixels of the 1024 px icon, relative to the icon's centre.
const MARK_HEIGHT = 700;
const STREAM_WIDTH = 80;
const STREAM_START_X = -236;
const LEDGE = { x: -76, y: -24 };
/** Each stream turns about LEDGE, falls to endY and continues as [top, bottom] dashes. */
const STREAMS = [
  { radius: 56, endY: 160, dashes: [[276, 276]] },
  { radius: 176, endY: 60, dashes: [[176, 330]] },
  { radius: 296, endY: 116, dashes: [[232, 232]] },
];
const SCANLINE_PITCH = 16;
const SCANLINE_HEIGHT = 5;

let CanvasKit;

function formatStreamPath({ radius, endY, dashes }) {
  const x = LEDGE.x + radius;
  return [
    `M${STREAM_START_X} ${LEDGE.y - radius} H${LEDGE.x}`,
    `A${radius} ${radius} 0 0 1 ${x} ${LEDGE.y} V${endY}`,
    ...dashes.map(([top, bottom]) => `M${x} ${top} V${bottom}`),
  ].join(" ");
}

function parseColors(colors) {
  return colors.map((color) => CanvasKit.parseColorString(color));
}

function createPaint({ color = "#ffffff", shader = null, opacity = 1, blurSigma = 0 }) {
  const paint = new CanvasKit.Paint();
  paint.setAntiAlias(true);
  paint.setColor(CanvasKit.parseColorString(color));
  paint.setAlphaf(opacity);
  paint.setShader(shader);
  paint.setMaskFilter(CanvasKit.MaskFilter.MakeBlur(CanvasKit.BlurStyle.Normal, blurSigma, true));
  return paint;
}

function createVerticalGradient(colors) {
  return CanvasKit.Shader.MakeLinearGradient(
    [0, -MARK_HEIGHT / 2],
    [0, MARK_HEIGHT / 2],
    parseColors(colors),
    GRADIENT_POSITIONS,
    CanvasKit.TileMode.Clamp,
  );
}

function strokeStreams(canvas, paintOptions = {}) {
  const paint = createPaint(paintOptions);
  paint.setStyle(CanvasKit.PaintStyle.Stroke);
  paint.setStrokeCap(CanvasKit.StrokeCap.Round);
  paint.setStrokeWidth(STREAM_WIDTH);
  canvas.drawPath(CanvasKit.Path.MakeFromSVGString(STREAMS.map(formatStreamPath).join(" ")), paint);
}

function drawMark(canvas) {
  const glowShader = createVerticalGradient(GLOW_COLORS);
  strokeStreams(canvas, { shader: glowShader, opacity: 0.6, blurSigma: 40 });
  strokeStreams(canvas, { shader: glowShader, opacity: 0.6, blurSigma: 7 });
  strokeStreams(canvas, { shader: createVerticalGradient(STREAM_COLORS) });
}

function drawAppIcon(canvas) {
  const colors = parseColors(BACKGROUND_COLORS);
  const shader = CanvasKit.Shader.MakeRadialGradient(
    [0, -40],
    760,
    colors,
    null,
    CanvasKit.TileMode.Clamp,
  );
  canvas.drawPaint(createPaint({ shader }));
  drawMark(canvas);

  const scanlinePaint = createPaint({ color: "#000000", opacity: 0.1 });
  for (let y = -512; y < 512; y += SCANLINE_PITCH) {
    canvas.drawRect(CanvasKit.XYWHRect(-512, y, 1024, SCANLINE_HEIGHT), scanlinePaint);
  }
}

function drawWordmark(canvas) {
  const fontBytes = new Uint8Array(fs.readFileSync(FONT_PATH));
  const font = new CanvasKit.Font(CanvasKit.Typeface.MakeTypefaceFromData(fontBytes.buffer), 400);
  const letterPitch = 290;
  const paints = [
    createPaint({ color: ACCENT_COLOR, opacity: 0.5, blurSigma: 32 }),
    createPaint({ color: ACCENT_COLOR }),
  ];

  canvas.clear(CanvasKit.BLACK);
  canvas.translate(-1235, 0);
  drawMark(canvas);
  canvas.translate(500, 140);
  for (const paint of paints) {
    [..."GLOWFALL"].forEach((letter, index) =>
      canvas.drawText(letter, index * letterPitch, 0, paint, font),
    );
  }
}

// Android may mask an adaptive icon to a circle of 66/108 of its width, and a splash icon to 2/3.
const IMAGES = [
  { name: "icon", width: 1024, scale: 1, draw: drawAppIcon, isOpaque: true },
  { name: "adaptive-icon", width: 1024, scale: 0.66, draw: drawMark },
  { name: "monochrome-icon", width: 1024, scale: 0.66, draw: strokeStreams },
  { name: "splash-icon", width: 1024, scale: 0.66, draw: drawMark },
  { name: "mark", width: 192, scale: 0.2, draw: drawMark },
  { name: "wordmark", width: 1280, height: 360, scale: 0.32, draw: drawWordmark, isOpaque: true },
];

/** An opaque image is written without an alpha channel, which the App Store rejects in an icon. */
function renderPng({ width, height = width, scale, draw, isOpaque }) {
  const surface = CanvasKit.MakeSurface(width, height);
  const canvas = surface.getCanvas();
  canvas.translate(width / 2, height / 2);
  canvas.scale(scale, scale);
  draw(canvas);
  const data = Buffer.from(
    canvas.readPixels(0, 0, {
      width,
      height,
      colorType: CanvasKit.ColorType.RGBA_8888,
      alphaType: CanvasKit.AlphaType.Unpremul,
      colorSpace: CanvasKit.ColorSpace.SRGB,
    }),
  );
  surface.dispose();
  const colorType = isOpaque ? PNG_COLOR_TYPES.rgb : PNG_COLOR_TYPES.rgba;
  return PNG.sync.write({ width, height, data }, { colorType });
}

async function writeImages() {
  CanvasKit = await initializeCanvasKit();
  fs.mkdirSync(OUTPUT_DIRECTORY, { recursive: true });
  for (const image of IMAGES) {
    fs.writeFileSync(path.join(OUTPUT_DIRECTORY, `${image.name}.png`), renderPng(image));
  }
}

writeImages();
