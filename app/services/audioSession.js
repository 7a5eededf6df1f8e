import { getRecordingPermissionsAsync, requestRecordingPermissionsAsync } from "expo-audio";
import { AppState } from "react-native";

import { createTaskQueue } from "../utils/taskQueue";
import { createAudioOperation, createInterruption, FAILED } from "./audioOperation";

export const START_TIMEOUT_MS = 4000;

/**
 * The device's one audio session, which AudioOut and AudioIn share. It runs one operation at a
 * time, and interrupts it on backgrounding and on a device change.
 */
export function createAudioSession(audioRoute) {
  const enqueueTask = createTaskQueue();
  let currentOperation = null;
  /** The operation that waits for the permission prompt, which Android reports as backgrounding. */
  let promptingOperation = null;

  function interruptOperation(cause) {
    if (currentOperation !== promptingOperation) currentOperation?.end(createInterruption(cause));
  }

  function handleAppState(appState) {
    if (appState === "background") interruptOperation("background");
  }

  AppState.addEventListener("change", handleAppState);
  audioRoute.subscribeToDeviceChanges(() => interruptOperation("route"));

  /** Stops the current operation and returns a new one; see createAudioOperation. */
  function beginOperation(callbacks) {
    currentOperation?.stop();
    currentOperation = createAudioOperation(callbacks);
    handleAppState(AppState.currentState);
    return currentOperation;
  }

  /** Resolves whether the microphone permission is granted, after prompting for it if needed. */
  async function requestMicrophone(operation) {
    const { granted } = await getRecordingPermissionsAsync();
    if (granted || !operation.isActive()) return granted;
    promptingOperation = operation;
    const response = await requestRecordingPermissionsAsync();
    if (promptingOperation === operation) promptingOperation = null;
    // React Native delivers the response after the app is active again, so this is no prompt.
    handleAppState(AppState.currentState);
    return response.granted;
  }

  /**
   * Runs the operation's asynchronous native start once earlier ones have settled. On iOS, a start
   * that was abandoned would otherwise reconfigure or deactivate the session under this one.
   */
  function startOperation(operation, startNative) {
    operation.setWatchdog(START_TIMEOUT_MS, FAILED);
    enqueueTask(async () => {
      if (!operation.isActive()) return;
      await startNative();
      audioRoute.refreshRoute();
    }).catch(() => operation.end(FAILED));
  }

  return { beginOperation, requestMicrophone, startOperation };
}
