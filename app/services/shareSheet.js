import Share from "react-native-share";

/** ShareSheet on react-native-share. */
export function createShareSheet() {
  /** Resolves on success or cancellation. On Android, `uri` must be in the cache directory. */
  async function shareFile({ uri, mimeType }) {
    await Share.open({ url: uri, type: mimeType, failOnCancel: false });
  }

  return { shareFile };
}
