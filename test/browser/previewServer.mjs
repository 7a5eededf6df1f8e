import { spawn } from "node:child_process";
import { once } from "node:events";
import { createServer } from "node:net";
import { setTimeout as sleep } from "node:timers/promises";

const START_TIMEOUT_MS = 120_000;
const POLL_INTERVAL_MS = 250;
const EXPO_ENVIRONMENT = {
  CI: "1",
  BROWSER: "none",
  EXPO_OFFLINE: "1",
  EXPO_NO_TELEMETRY: "1",
  EXPO_UNSTABLE_HEADLESS: "1",
};

async function findFreePort() {
  const server = createServer().listen(0, "localhost");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

async function waitForServer(url) {
  const deadlineMs = Date.now() + START_TIMEOUT_MS;
  while (Date.now() < deadlineMs) {
    const response = await fetch(`${url}/status`).catch(() => null);
    if (response?.ok) return;
    await sleep(POLL_INTERVAL_MS);
  }
  throw new Error(`${url} did not respond within ${START_TIMEOUT_MS} ms`);
}

/** Returns PREVIEW_URL if set, or else the URL of an `npm run dev` that ends with this process. */
export async function startPreviewServer(expoArguments = []) {
  if (process.env.PREVIEW_URL) return process.env.PREVIEW_URL;

  const port = await findFreePort();
  const child = spawn(
    "npm",
    ["run", "dev", "--", "--localhost", "--port", String(port), ...expoArguments],
    {
      detached: true,
      stdio: ["ignore", "ignore", "inherit"],
      env: { ...process.env, ...EXPO_ENVIRONMENT },
    },
  );
  child.unref();
  // The negative pid ends the whole process group: npm, Expo and Metro's workers.
  process.once("exit", () => process.kill(-child.pid));
  process.once("SIGINT", () => process.exit(130));

  const url = `http://localhost:${port}`;
  await waitForServer(url);
  return url;
}
