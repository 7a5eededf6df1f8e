import { useServices } from "../context/ServicesProvider";
import { prepareSharedImage, prepareSharedWav } from "../storage/shareFiles";
import { showErrorToast, STORAGE_ADVICE } from "../utils/toasts";

export function useShare() {
  const { fileStore, shareSheet } = useServices();

  async function openShareSheet(pendingFile) {
    try {
      await shareSheet.shareFile(await pendingFile);
    } catch {
      showErrorToast("Couldn't share", STORAGE_ADVICE);
    }
  }

  return {
    shareEntry: (entry) => openShareSheet(prepareSharedImage(fileStore, entry)),
    shareWav: (path, title) => openShareSheet(prepareSharedWav(fileStore, { path, title })),
  };
}
