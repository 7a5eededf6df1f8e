import { useEffect, useState } from "react";
import { useSettings } from "../../context/AppSettingsProvider";
import { useTextTypeface } from "../../context/TypefaceProvider";
import { runJob } from "../../dsp/jobs";
import { composePicture } from "../../image/composePicture";
import { createRasterFromImage } from "../../image/waterfall/raster";
import { createTaskQueue } from "../../utils/taskQueue";

/**
 * Returns the picture as the encoder would get it, or null before the first one is ready. During
 * a gesture the running composition finishes and only the newest waiting one follows it.
 */
export function useComposedRaster(source, adjustments, frame) {
  const typeface = useTextTypeface();
  const callsign = useSettings((settings) => settings.callsign);
  const [raster, setRaster] = useState(null);
  const [enqueueTask] = useState(createTaskQueue);

  useEffect(() => {
    let isStale = false;
    enqueueTask(async () => {
      if (isStale) return;
      const job = composePicture({ source, adjustments, callsign, typeface }, frame);
      setRaster(createRasterFromImage(await runJob(job)));
    });
    return () => {
      isStale = true;
    };
  }, [source, adjustments, frame, callsign, typeface, enqueueTask]);

  return raster;
}
