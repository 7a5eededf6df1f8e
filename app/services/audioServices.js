import { createAudioIn } from "./audioIn";
import { createAudioOut } from "./audioOut";
import { createAudioRoute } from "./audioRoute";
import { createAudioSession } from "./audioSession";

/** Returns { audioOut, audioIn, audioRoute } on one shared audio session. */
export function createAudioServices() {
  const audioRoute = createAudioRoute();
  const audioSession = createAudioSession(audioRoute);
  return {
    audioOut: createAudioOut(audioSession),
    audioIn: createAudioIn(audioSession),
    audioRoute,
  };
}
