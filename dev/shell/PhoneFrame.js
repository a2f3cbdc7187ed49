export default function PhoneFrame({ frameRef, phoneDate }) {
  return (
    <div className="phone">
      <iframe ref={frameRef} src="/" title="Jarful" allow="autoplay" />
      <div className="phone-time">{phoneDate.toLocaleTimeString([], { timeStyle: 'short' })}</div>
      <div className="phone-cutout" />
      <div className="phone-home-indicator" />
    </div>
  );
}
