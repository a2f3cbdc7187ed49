export default function PhoneFrame({ frameRef, url, phoneDate }) {
  return (
    <div className="phone">
      <iframe ref={frameRef} src={url} title="Jarful" allow="autoplay" />
      <div className="phone-time">{phoneDate.toLocaleTimeString([], { timeStyle: 'short' })}</div>
      <div className="phone-cutout" />
      <div className="phone-home-indicator" />
    </div>
  );
}
