import { useEffect, useRef, useState } from "react";
import { useSettings } from "../../context/AppSettingsProvider";
import { useTextTypeface } from "../../context/TypefaceProvider";
import { runJob } from "../../dsp/jobs";
import { composePicture } from "../../image/composePicture";
import { createRasterFromImage } from "../../image/waterfall/raster";

/**
 * Returns the picture as the encoder would get it, or null before the first one is ready. During
 * a gesture the running composition finishes and only the newest waiting one follows it.
 */
export function useComposedRaster(source, adjustments, frame) {
  const typeface = useTextTypeface();
  const callsign = useSettings((settings) => settings.callsign);
  const [raster, setRaster] = useState(null);
  const pendingCompositionRef = useRef(null);

  useEffect(() => {
    let isStale = false;
    async function composeAfter(previousComposition) {
      await previousComposition;
      if (isStale) return;
      const image = await runJob(
        composePicture({ source, adjustments, callsign, typeface }, frame),
      );
      setRaster(createRasterFromImage(image));
    }
    pendingCompositionRef.current = composeAfter(pendingCompositionRef.current);
    return () => {
      isStale = true;
    };
  }, [source, adjustments, frame, callsign, typeface]);

  return raster;
}
