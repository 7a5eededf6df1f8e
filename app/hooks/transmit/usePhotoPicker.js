import { useState } from "react";
import { useServices } from "../../context/ServicesProvider";
import { useTransmitter } from "../../context/TransmitProvider";
import { decodePhoto } from "../../image/decodePhoto";
import { showErrorToast } from "../../utils/toasts";

const DENIED_TITLES = { photo: "Photo access needed", camera: "Camera access needed" };

async function pickPhoto(imageSource, kind) {
  const { status, imageBytes } = await imageSource.pickImage(kind);
  if (status !== "picked") return { status };
  try {
    return { status, photo: decodePhoto(imageBytes) };
  } catch {
    return { status: "unreadable" };
  }
}

function reportFailure(status, kind) {
  if (status === "denied") {
    showErrorToast(
      DENIED_TITLES[kind],
      "Allow it in your phone's settings, or send a pattern or text.",
    );
  } else if (status === "unavailable") {
    showErrorToast("No camera available", "Choose a photo, a pattern or text.");
  } else if (status === "unreadable") {
    showErrorToast("Couldn't read image", "Try another picture.");
  }
}

export function usePhotoPicker() {
  const { imageSource } = useServices();
  const transmitter = useTransmitter();
  const [pendingKind, setPendingKind] = useState(null);

  /** `kind` is "photo" or "camera". Any failure keeps the previous picture. */
  async function choosePhoto(kind) {
    transmitter.cancelRequest();
    setPendingKind(kind);
    const { status, photo } = await pickPhoto(imageSource, kind);
    setPendingKind(null);
    if (photo) transmitter.setSource({ kind, photo });
    else reportFailure(status, kind);
  }

  return { choosePhoto, pendingKind };
}
