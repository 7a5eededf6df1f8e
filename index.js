import { registerRootComponent } from "expo";

import App from "./app/App";
import { createAudioServices } from "./app/services/audioServices";
import { createFileStore } from "./app/services/fileStore";
import { createImageSource } from "./app/services/imageSource";
import { createRecordingSource } from "./app/services/recordingSource";
import { createShareSheet } from "./app/services/shareSheet";

const services = {
  ...createAudioServices(),
  imageSource: createImageSource(),
  recordingSource: createRecordingSource(),
  fileStore: createFileStore(),
  shareSheet: createShareSheet(),
};

function Root() {
  return <App services={services} />;
}

registerRootComponent(Root);
