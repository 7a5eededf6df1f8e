import { CableDrawing, SpeakerDrawing } from "./connectionDrawings";
import { LevelDrawing, PresetDrawing, ProcessingDrawing, VoxDrawing } from "./signalDrawings";

export const GUIDE_TOPICS = [
  {
    Drawing: SpeakerDrawing,
    title: "Speaker to microphone",
    text: "In a quiet room, hold the phone's speaker close to the radio's microphone. To receive, lay the phone beside the radio's speaker.",
  },
  {
    Drawing: CableDrawing,
    title: "Cable or USB",
    text: "An isolated audio interface or the radio's USB sound card gives the cleanest picture. Connect it first: the status line names the route, and changing it stops the audio.",
  },
  {
    Drawing: VoxDrawing,
    title: "VOX or manual PTT",
    text: "Black rows are silent, so set the VOX delay to a second or more, or turn on VOX hold. With manual PTT, key just before SEND. With VOX, every sound the phone makes goes on the air.",
  },
  {
    Drawing: ProcessingDrawing,
    title: "Processing off",
    text: "Switch off the speech processor and the transmit equaliser: they fill black with noise and shade the picture. To receive, switch off noise reduction and the automatic notch.",
  },
  {
    Drawing: LevelDrawing,
    title: "Set the level",
    text: "Play the level check in Settings, under Output volume. Raise the volume until ALC just moves, then back off. More drive only smears the picture and splatters.",
  },
  {
    Drawing: PresetDrawing,
    title: "Choose a preset",
    text: "QUICK suits a callsign, STANDARD most photos. DETAIL and SLOW need a strong, steady signal. A narrower range takes longer than the times shown here.",
  },
];
