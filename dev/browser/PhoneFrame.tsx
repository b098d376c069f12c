/** Loads the preview again in an iframe, so that the app measures a phone-sized window. */
export function PhoneFrame() {
  return <iframe className="phone-frame" title="Showday" src={window.location.href} />;
}
