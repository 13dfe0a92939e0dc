const FILL = { flex: 1, border: 0 };

/** A frame. A browser shows its address only once it is back at our own origin, which is all the app looks for. */
export function WebView({
  source,
  accessibilityLabel,
  onNavigationStateChange,
}) {
  function report({ target: { contentDocument } }) {
    if (contentDocument) {
      onNavigationStateChange({ url: contentDocument.URL });
    }
  }
  return (
    <iframe
      name="webview"
      title={accessibilityLabel}
      src={source.uri}
      onLoad={report}
      style={FILL}
    />
  );
}
