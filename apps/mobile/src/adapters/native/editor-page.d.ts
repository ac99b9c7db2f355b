declare module '@project-documentation/document-editor/editor.html' {
  /** Metro's id of the asset. */
  const assetId: number;
  export default assetId;
}
