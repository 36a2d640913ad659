/** A desktop browser has no share sheet, so the preview shows the text that Android would send. */
export const createPreviewSharing = () => ({
  shareText: async (text) => window.alert(text),
});
